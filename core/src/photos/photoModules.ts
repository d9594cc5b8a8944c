import type { ModuleKey } from '../access/modules';
import type { Permission } from '../access/permissions';

/** A photo added through one of these modules belongs to the photo log and outlives the records that link to it. */
export const logPhotoModules = [
  'photos',
  'tasks',
  'issues',
  'walkthroughs',
] as const satisfies ModuleKey[];

/** A photo added through one of these modules belongs to its record alone and never appears in the log. */
const recordPhotoModules = ['sops', 'ledger'] as const satisfies ModuleKey[];

export const photoModules = [
  ...logPhotoModules,
  ...recordPhotoModules,
] as const;

export type PhotoModule = (typeof photoModules)[number];

export function isLogModule(module: PhotoModule): boolean {
  return logPhotoModules.some(logModule => logModule === module);
}

/** What `userId` needs to change a photo's caption or unit. Seeing the photo through a record is not enough. */
export function getEditPermission(
  photo: { module: PhotoModule; uploadedBy: string },
  userId: string,
): Permission {
  if (!isLogModule(photo.module)) {
    return { module: photo.module, action: 'write' };
  }
  return {
    module: photo.uploadedBy === userId ? logPhotoModules : 'photos',
    action: 'write',
  };
}
