/** Remembers what `derive` made of each object. An import makes new objects, so none goes stale. */
export function onceEach<Source extends object, Derived>(derive: (source: Source) => Derived) {
  const remembered = new WeakMap<Source, Derived>();
  return (source: Source): Derived => {
    let derived = remembered.get(source);
    if (derived === undefined) {
      derived = derive(source);
      remembered.set(source, derived);
    }
    return derived;
  };
}
