import { useState } from "react";

/** Why an entry was refused, as `[refusal, setRefusal]`. It is forgotten once `kept` changes. */
export function useRefusal(kept) {
  const [refusal, setRefusal] = useState(null);
  const [last, setLast] = useState({ kept, refusal });
  if (last.refusal !== refusal) setLast({ kept, refusal });
  else if (refusal && last.kept !== kept) setRefusal(null);
  return [refusal, setRefusal];
}
