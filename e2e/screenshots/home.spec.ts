import { defineScreenshot } from "../support/screenshot";

defineScreenshot("home-serving", "scenario=mid-term");
defineScreenshot("home-before-enlistment", "scenario=before-enlistment&branch=air");
defineScreenshot("home-nothing-next", "scenario=first-day");
defineScreenshot("home-last-day", "scenario=last-day&branch=navy");
defineScreenshot("home-over", "scenario=finished");
