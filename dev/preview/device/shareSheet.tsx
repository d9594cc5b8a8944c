import { sanitizeFileName } from '@siteroll/core/files/fileName';
import { createRoot } from 'react-dom/client';
import type { NamedFile } from '../../../src/device/files';
import type { ShareOutcome, ShareSheet } from '../../../src/device/shareSheet';
import { readBlob } from './blobStore';
import { SystemSheet } from './SystemSheet';

interface Attachment {
  name: string;
  mimeType: string;
  url: string;
}

async function createAttachment({
  file,
  name,
  mimeType,
}: NamedFile): Promise<Attachment> {
  // With its real type, an HTML or SVG file opened in a tab would run on the preview's origin.
  const blob = new Blob([await readBlob(file)], {
    type: 'application/octet-stream',
  });
  return {
    name: sanitizeFileName(name),
    mimeType,
    url: URL.createObjectURL(blob),
  };
}

function AttachmentLink({ name, mimeType, url }: Attachment) {
  return (
    <a href={url} download={name} type={mimeType}>
      {mimeType === 'image/jpeg' && <img src={url} alt="" />}
      {name}
    </a>
  );
}

export const shareSheet: ShareSheet = {
  async shareContent({ subject, text, files = [] }) {
    const attachments = await Promise.all(files.map(createAttachment));
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const outcome = await new Promise<ShareOutcome>(resolve =>
      root.render(
        <SystemSheet
          title="Share sheet"
          onDone={() => resolve('shared')}
          onCancel={() => resolve('dismissed')}
        >
          {subject && <p>{subject}</p>}
          {text && <pre>{text}</pre>}
          {attachments.map(attachment => (
            <AttachmentLink key={attachment.url} {...attachment} />
          ))}
        </SystemSheet>,
      ),
    );
    root.unmount();
    container.remove();
    attachments.forEach(({ url }) => URL.revokeObjectURL(url));
    return outcome;
  },
};
