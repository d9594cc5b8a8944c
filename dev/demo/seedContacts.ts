import type { RouteBodyInput } from '@siteroll/core/api/route';
import { contactRoutes } from '@siteroll/core/contracts/contacts';
import type { DemoContext } from './demoContext';

type DemoContact = RouteBodyInput<typeof contactRoutes.create>;

const propertyContacts: DemoContact[] = [
  {
    name: 'Luis Peña',
    role: 'contractor',
    trade: 'Plumber',
    phone: '(212) 555-0142',
    email: 'luis@penaplumbing.example',
    notes:
      'Takes emergency calls until 10 PM. The call-out is $95. Knows where the main shutoff is.',
  },
  {
    name: 'Northside Heating',
    role: 'contractor',
    trade: 'Boiler service',
    phone: '(212) 555-0177 ext. 2',
    email: 'service@northside.example',
    notes: 'Installed the boiler. Ask for Marta.',
  },
  {
    name: 'Amara Okafor',
    role: 'contractor',
    trade: 'Electrician',
    phone: '(212) 555-0108',
    email: 'amara@okafor.example',
  },
  {
    name: 'Anchor Lock & Key',
    role: 'vendor',
    trade: 'Locksmith',
    phone: '(212) 555-0163',
    notes: 'Open all night.',
  },
  {
    name: 'Birch Street Hardware',
    role: 'supplier',
    trade: 'Paint and parts',
    phone: '(212) 555-0121',
    email: 'orders@birchstreet.example',
    notes: 'Order by noon for same-day delivery.',
  },
  {
    name: 'Lakeview Pest Control',
    role: 'vendor',
    trade: 'Pest control',
    phone: '(212) 555-0190',
  },
];

const eventContacts: DemoContact[] = [
  {
    name: 'Voltway Rentals',
    role: 'supplier',
    trade: 'Generators',
    phone: '(212) 555-0135',
    notes: 'Refuels at 6 AM each day.',
  },
  {
    name: 'Ines Duarte',
    role: 'contractor',
    trade: 'Sound engineer',
    phone: '(212) 555-0156',
    email: 'ines@duarte.example',
  },
  {
    name: 'Saffron Street Kitchen',
    role: 'vendor',
    trade: 'Food stall',
    email: 'hello@saffronstreet.example',
  },
];

const projectContacts: DemoContact[] = [
  {
    name: 'Summit Roofing',
    role: 'contractor',
    trade: 'Roofer',
    phone: '(212) 555-0114',
  },
  {
    name: 'Keystone Building Supply',
    role: 'supplier',
    trade: 'Lumber and drywall',
    phone: '(212) 555-0181',
    email: 'desk@keystone.example',
    notes: 'Needs two days of notice for the boom truck.',
  },
];

export async function seedContacts(demo: DemoContext): Promise<void> {
  function addContacts(site: { id: string }, contacts: DemoContact[]) {
    return Promise.all(
      contacts.map(body =>
        demo.owner.callRoute(contactRoutes.create, {
          params: { siteId: site.id },
          body,
        }),
      ),
    );
  }

  await addContacts(demo.property, propertyContacts);
  await addContacts(demo.event, eventContacts);
  await addContacts(demo.project, projectContacts);
}
