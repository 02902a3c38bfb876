import type { ModuleId } from '../access/access';

/** `moduleIds` is not empty, and may repeat a module. */
export function describeUnlock(moduleIds: ModuleId[]): string {
  const hasBothModules = new Set(moduleIds).size > 1;
  return hasBothModules ? 'Modules 1 and 2 are unlocked' : `Module ${moduleIds[0]} is unlocked`;
}
