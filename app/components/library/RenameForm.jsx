import { useState } from "react";

import { fieldProblem } from "../../../modules/kinds/index.js";
import { SCHEME_NAME } from "../../../modules/scheme/index.js";
import { say, t } from "../../../modules/text/index.js";
import { useFocusReturn } from "../../hooks/useFocusReturn.js";
import Button from "../Button.jsx";
import TextField from "../TextField.jsx";

export default function RenameForm({ field = SCHEME_NAME, name, placeholder, onRename }) {
  const [typed, setTyped] = useState(name);
  useFocusReturn();
  const problem = fieldProblem(field, typed.trim());
  const submit = () => !problem && onRename(typed.trim());
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("library:nameField")}
        enterKeyHint="done"
        blurOnSubmit={!problem}
        placeholder={placeholder}
        value={typed}
        error={problem && say(problem)}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button
        kind="primary"
        label={t("library:actions.rename")}
        disabled={Boolean(problem)}
        onPress={submit}
      />
    </>
  );
}
