/** Takes optional `methods` off the world's processor until test `t` ends. */
export function omitMethods(t, { processor }, methods) {
  const original = { ...processor };
  for (const method of methods) delete processor[method];
  t.after(() => Object.assign(processor, original));
}
