import { exportRoutes } from '@siteroll/core/contracts/export';
import AdmZip from 'adm-zip';

/** The content of each entry by its path. Throws for an invalid archive or checksum. */
export function extractArchive(bytes) {
  return Object.fromEntries(
    new AdmZip(bytes)
      .getEntries()
      .map(entry => [entry.entryName, entry.getData()]),
  );
}

export async function downloadArchive(user, site) {
  const response = await user.sendRequest(exportRoutes.download, {
    params: { siteId: site.id },
  });
  return extractArchive(Buffer.from(await response.arrayBuffer()));
}
