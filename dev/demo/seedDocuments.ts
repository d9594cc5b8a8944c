import type { RouteBodyInput } from '@siteroll/core/api/route';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DemoContext } from './demoContext';
import * as contents from './documents/pdfContents';
import { renderPdf } from './documents/renderPdf';
import { renderPermitPhoto } from './documents/renderPermitPhoto';

export async function seedDocuments(demo: DemoContext): Promise<void> {
  const { owner, property, event, project } = demo;

  async function addDocument(
    site: { id: string },
    dayOffset: number,
    file: Buffer,
    body: RouteBodyInput<typeof documentRoutes.create>,
  ) {
    demo.setPastTime(dayOffset);
    await owner.callRoute(documentRoutes.create, {
      params: { siteId: site.id },
      body,
      file,
    });
  }

  function renderPermit(
    title: string,
    details: string[],
    expiryDayOffset: number,
  ) {
    return renderPermitPhoto(title, [
      ...details,
      'Holder: Jordan Lee',
      `Expires: ${format(parseISO(demo.getDate(expiryDayOffset)), 'MMMM d, yyyy')}`,
      'Post this permit where it can be seen',
    ]);
  }

  await addDocument(property, -120, await renderPdf(contents.deed), {
    type: 'deed',
    title: 'Deed to Maple Court',
    fileName: 'deed.pdf',
  });
  await addDocument(property, -96, await renderPdf(contents.lease), {
    type: 'lease',
    title: 'Lease, Unit 4B',
    unit: '4B',
    fileName: 'lease-4b.pdf',
  });
  await addDocument(property, -80, await renderPdf(contents.boilerWarranty), {
    type: 'warranty',
    title: 'Boiler warranty',
    fileName: 'norvale-warranty.pdf',
  });
  await addDocument(property, -41, await renderPdf(contents.dishwasherManual), {
    type: 'manual',
    title: 'Dishwasher manual',
    fileName: 'dw-450.pdf',
  });
  const boilerPermit = await renderPermit(
    'BOILER PERMIT',
    [
      'Permit no. BP-4417',
      'Location: Maple Court, basement',
      'Maximum pressure: 30 psi',
    ],
    200,
  );
  await addDocument(property, -12, boilerPermit, {
    type: 'permit',
    title: 'Boiler operating permit',
    fileName: 'boiler-permit.jpg',
  });

  await addDocument(event, -9, await renderPdf(contents.generatorManual), {
    type: 'manual',
    title: 'Generator manual',
    unit: 'Backstage',
    fileName: 'generator.pdf',
  });
  const eventPermit = await renderPermit(
    'SPECIAL EVENT PERMIT',
    [
      'Permit no. SE-0932',
      'Capacity: 2,500 people',
      'Amplified sound ends at 10:30 PM',
    ],
    21,
  );
  await addDocument(event, -18, eventPermit, {
    type: 'permit',
    title: 'Event permit',
    fileName: 'event-permit.jpg',
  });

  await addDocument(project, -30, await renderPdf(contents.roofWarranty), {
    type: 'warranty',
    title: 'Roof warranty',
    fileName: 'summit-roofing.pdf',
  });
  const buildingPermit = await renderPermit(
    'BUILDING PERMIT',
    [
      'Permit no. B-20618',
      'Location: Harbor Lofts',
      'Work hours: 7 AM to 6 PM',
    ],
    150,
  );
  await addDocument(project, -110, buildingPermit, {
    type: 'permit',
    title: 'Building permit',
    fileName: 'building-permit.jpg',
  });
}
