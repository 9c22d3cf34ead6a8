/** Reuses the last result while the arguments stay the same, so that every caller shares one copy. */
export function rememberLast<Args extends unknown[], Value>(compute: (...args: Args) => Value) {
  let last: { args: Args; value: Value } | undefined;
  return (...args: Args): Value => {
    if (!last || last.args.some((arg, index) => arg !== args[index])) last = { args, value: compute(...args) };
    return last.value;
  };
}
