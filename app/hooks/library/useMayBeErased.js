import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext.js";

/** Whether this is a browser that has not agreed to keep what is stored. */
export function useMayBeErased() {
  const { storage } = useServices();
  const [mayBeErased, setMayBeErased] = useState(false);
  useEffect(() => {
    storage.isPersistent().then((isPersistent) => isPersistent || setMayBeErased(true));
  }, [storage]);
  return mayBeErased;
}
