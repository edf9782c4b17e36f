/** Saves the state that a reload would lose, and resolves to false if that is not possible. */
type ReloadGuard = () => Promise<boolean>;

const reloadGuards = new Set<ReloadGuard>();

/** Returns the function that unregisters `guard`. */
export function registerReloadGuard(guard: ReloadGuard): () => void {
  reloadGuards.add(guard);
  return () => void reloadGuards.delete(guard);
}

/** Resolves to true if every guard has saved its state. */
export async function runReloadGuards(): Promise<boolean> {
  const results = await Promise.all([...reloadGuards].map((guard) => guard().catch(() => false)));
  return results.every(Boolean);
}
