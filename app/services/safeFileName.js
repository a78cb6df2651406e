import { t } from "../../modules/text/index.js";

const FORBIDDEN = /[\u0000-\u001f\u007f"#%*/:<>?[\\\]^`{|}\u202a-\u202e]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** The nearest name to `name` that every system accepts and that cannot leave its folder. */
export function safeFileName(name) {
  const dot = name.lastIndexOf(".");
  const stem = name
    .slice(0, dot)
    .replace(FORBIDDEN, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+|[. ]+$/g, "");
  const isUsable = stem !== "" && !WINDOWS_DEVICE.test(stem);
  return `${isUsable ? stem : `${t("shell:appName")} ${stem}`.trim()}${name.slice(dot)}`;
}
