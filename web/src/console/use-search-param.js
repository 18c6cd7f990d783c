import { useSearchParams } from "react-router";

/** State that lives in the address, so that it survives a reload and Back. */
export function useSearchParam(name) {
  const [params, setParams] = useSearchParams();

  function setValue(value) {
    const nextParams = new URLSearchParams(params);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setParams(nextParams, { replace: true });
  }
  return [params.get(name) ?? "", setValue];
}
