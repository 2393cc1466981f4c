import { openTab } from "../support/actions";
import { openFromMore } from "../support/more-actions";
import { defineScreenshot } from "../support/screenshot";

function openMore(page, t) {
  return openTab(page, t("app.tabs.More"));
}

async function openAboutAtHeading(page, t, headingKey) {
  await openFromMore(page, t, "more.about");
  await page
    .getByRole("heading", { name: t(headingKey) })
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
}

defineScreenshot("more", "scenario=mid-term&branch=air", openMore);

defineScreenshot("more-first-day", "scenario=first-day", openMore);

defineScreenshot("about", "scenario=mid-term", (page, t) => openFromMore(page, t, "more.about"));

defineScreenshot("about-privacy", "scenario=mid-term", (page, t) =>
  openAboutAtHeading(page, t, "about.privacyTitle"),
);

defineScreenshot("about-sources", "scenario=mid-term", (page, t) =>
  openAboutAtHeading(page, t, "about.sourcesTitle"),
);
