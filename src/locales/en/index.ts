import app from "./app.json";
import common from "./common.json";
import entry from "./entry.json";
import entryForm from "./entry-form.json";
import home from "./home.json";
import log from "./log.json";
import profile from "./profile.json";
import setup from "./setup.json";
import validation from "./validation.json";

export const en = {
  app,
  common,
  entry,
  entryForm,
  home,
  log,
  profile,
  setup,
  validation,
};
