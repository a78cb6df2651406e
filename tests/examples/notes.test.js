import "./checks/cameraLenses.js";
import "./checks/colour.js";
import "./checks/crystals.js";
import "./checks/dispersingPrisms.js";
import "./checks/fluorescence.js";
import "./checks/images.js";
import "./checks/lensFaults.js";
import "./checks/polarizers.js";
import "./checks/reflectors.js";
import "./checks/refraction.js";
import "./checks/refractors.js";
import "./checks/shadowsAndMirrors.js";
import "./checks/steeringPrisms.js";
import "./checks/waves.js";
import "./checks/wording.js";

import assert from "node:assert/strict";
import { test } from "node:test";

import { examples } from "../../app/content/index.js";
import { checkedIds } from "./support/checkExample.js";

test("every example has a check of its own", () => {
  assert.deepEqual(
    examples.map(({ id }) => id).filter((id) => !checkedIds.has(id)),
    [],
  );
});
