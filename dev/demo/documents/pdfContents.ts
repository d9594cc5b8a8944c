import { rgb } from 'pdf-lib';
import type { PdfContent } from './renderPdf';

export const lease: PdfContent = {
  title: 'Residential Lease',
  issuer: 'Maple Court, Unit 4B',
  pages: [
    [
      {
        heading: '1. Parties',
        text: 'Jordan Lee (the Landlord) leases Unit 4B of Maple Court, with one parking space and one basement locker, to Dana Reyes (the Tenant) for use as a private home.',
      },
      {
        heading: '2. Term',
        text: 'The lease runs for twelve months from the move-in date. It then continues from month to month until either party gives 60 days of written notice.',
      },
      {
        heading: '3. Rent',
        text: 'Rent is $1,400.00 a month, due on the first day of each month. A late fee of $50.00 applies when rent is more than five days late.',
      },
      {
        heading: '4. Security deposit',
        text: 'The Tenant has paid a deposit of $1,400.00. It is returned within 21 days of moving out, less the cost of repairing damage beyond normal wear.',
      },
    ],
    [
      {
        heading: '5. Utilities',
        text: 'The Landlord pays for water, heat and trash collection. The Tenant pays for electricity and internet service.',
      },
      {
        heading: '6. Repairs',
        text: 'The Tenant reports leaks, damp and loss of heat on the day they are noticed. The Landlord starts urgent repairs within 24 hours and other repairs within seven days.',
      },
      {
        heading: '7. Entry',
        text: 'The Landlord may enter between 9 AM and 6 PM with 24 hours of notice, or at any time in an emergency.',
      },
      {
        heading: '8. Alterations',
        text: 'The Tenant may not paint, change locks or install fixtures without written consent.',
      },
    ],
    [
      {
        heading: '9. Pets',
        text: 'One cat or one dog under 30 pounds is allowed, with a refundable pet deposit of $300.00. Dogs must be leashed in shared areas. Other pets need the written consent of the Landlord. Assistance animals are not pets under this clause.',
      },
      {
        heading: '10. Noise and smoking',
        text: 'Quiet hours are 10 PM to 7 AM. Smoking is not allowed anywhere in the building.',
      },
      {
        heading: '11. Subletting',
        text: 'The unit may not be sublet or offered for short stays. A guest may stay up to 14 nights in a row.',
      },
    ],
    [
      {
        heading: '12. Moving out',
        text: 'The Tenant leaves the unit clean and empty and returns all keys. Both parties walk through the unit and compare it with the move-in photos.',
      },
      {
        heading: 'Signatures',
        text: 'Signed by Jordan Lee, Landlord, and Dana Reyes, Tenant.',
      },
    ],
  ],
};

export const deed: PdfContent = {
  title: 'Warranty Deed',
  issuer: 'Fairhaven County Recorder',
  accentColor: rgb(0.33, 0.2, 0.45),
  pages: [
    [
      {
        heading: 'Grant',
        text: 'Alder Holdings LLC grants to Jordan Lee the land and the twelve-unit building known as Maple Court.',
      },
      {
        heading: 'Legal description',
        text: 'Lot 14, Block 3 of the Maple Heights subdivision, as recorded in Plat Book 22, page 41.',
      },
      {
        heading: 'Easements',
        text: 'The property is subject to a ten-foot utility easement along its north boundary.',
      },
    ],
  ],
};

export const boilerWarranty: PdfContent = {
  title: 'Limited Warranty',
  issuer: 'Norvale gas boiler NV-240C',
  accentColor: rgb(0.07, 0.4, 0.27),
  pages: [
    [
      {
        heading: 'What is covered',
        text: 'The heat exchanger is covered for ten years from installation. All other parts are covered for five years, and labor for two years.',
      },
      {
        heading: 'Keeping it valid',
        text: 'A licensed technician must service the boiler once a year. Keep the record of each service.',
      },
      {
        heading: 'What is not covered',
        text: 'Damage from freezing, scale or a wrong gas supply is not covered.',
      },
      {
        heading: 'Making a claim',
        text: 'Call (800) 555-0119 and quote serial number 7K42-19836.',
      },
    ],
  ],
};

export const dishwasherManual: PdfContent = {
  title: 'Dishwasher Manual',
  issuer: 'Brightwell DW-450',
  accentColor: rgb(0.04, 0.36, 0.7),
  pages: [
    [
      {
        heading: 'Before the first wash',
        text: 'Open the water valve under the sink, fill the rinse aid dispenser and run the Quick cycle with no dishes.',
      },
      {
        heading: 'Cleaning the filter',
        text: 'Once a month, pull out the lower rack, turn the filter a quarter turn to the left, lift it out and rinse it under warm water.',
      },
      {
        heading: 'Resetting',
        text: 'Hold Start for three seconds. The machine drains for about a minute and then turns off.',
      },
    ],
    [
      {
        heading: 'Error E1',
        text: 'No water is coming in. Check that the valve is open and the hose is not kinked.',
      },
      {
        heading: 'Error E4',
        text: 'The machine cannot drain. Clean the filter and check the drain hose.',
      },
      {
        heading: 'Error E7',
        text: 'There is water in the base. Close the valve and call for service.',
      },
    ],
  ],
};

export const generatorManual: PdfContent = {
  title: 'Generator Manual',
  issuer: 'Voltway Rentals, 60 kW diesel',
  accentColor: rgb(0.72, 0.35, 0.04),
  pages: [
    [
      {
        heading: 'Starting',
        text: 'Check the oil, coolant and ground rod. Start with the main breaker off and let the engine run for five minutes before adding load.',
      },
      {
        heading: 'Refueling',
        text: 'Stop the engine and let it cool for ten minutes. A full tank lasts about 14 hours at three-quarter load.',
      },
    ],
  ],
};

export const roofWarranty: PdfContent = {
  title: 'Roof Warranty',
  issuer: 'Summit Roofing, for Harbor Lofts',
  accentColor: rgb(0.55, 0.16, 0.13),
  pages: [
    [
      {
        heading: 'Coverage',
        text: 'The membrane is covered against leaks for twenty years, and the workmanship for five years.',
      },
      {
        heading: 'Conditions',
        text: 'Report a leak within 30 days. Only Summit Roofing may cut or patch the membrane.',
      },
    ],
  ],
};
