import about from "./about.json";
import app from "./app.json";
import backup from "./backup.json";
import calendar from "./calendar.json";
import calendarSync from "./calendar-sync.json";
import common from "./common.json";
import entry from "./entry.json";
import entryForm from "./entry-form.json";
import entryTypes from "./entry-types.json";
import finalReview from "./final-review.json";
import google from "./google.json";
import home from "./home.json";
import log from "./log.json";
import more from "./more.json";
import notes from "./notes.json";
import profile from "./profile.json";
import ranks from "./ranks.json";
import reminders from "./reminders.json";
import settings from "./settings.json";
import setup from "./setup.json";
import soldierDetails from "./soldier-details.json";
import stats from "./stats.json";
import termOverview from "./term-overview.json";
import validation from "./validation.json";
import workbook from "./workbook.json";

export const el = {
  about,
  app,
  backup,
  calendar,
  calendarSync,
  common,
  entry,
  entryForm,
  entryTypes,
  finalReview,
  google,
  home,
  log,
  more,
  notes,
  profile,
  ranks,
  reminders,
  settings,
  setup,
  soldierDetails,
  stats,
  termOverview,
  validation,
  workbook,
};
