import assert from "node:assert/strict";
import { test } from "node:test";

import { publishedSiteUrl } from "../../app/services/siteUrl.js";

test("the site's address ends in one slash however it was set, and is never invented", () => {
  for (const ending of ["", "/", "//", "/index.html", "/ "]) {
    process.env.EXPO_PUBLIC_SITE_URL = `https://school.example/lab${ending}`;
    assert.equal(publishedSiteUrl(), "https://school.example/lab/");
  }
  process.env.EXPO_PUBLIC_SITE_URL = "";
  assert.equal(publishedSiteUrl(), null);
});
