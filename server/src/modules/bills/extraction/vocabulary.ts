import type { BillKind } from '@siteroll/core/bills/billKinds';
import type { LabelRule } from '@siteroll/core/ocr/labelledValues';

// Label rules match normalized labels, which have no spaces. The first match wins.

/** For a label that can also head a column of line items. */
export const COLUMN_HEADING_WEIGHT = 2;

export const amountLabelRules: LabelRule[] = [
  [
    /after(?!credit|payment|deposit|discount)|(?<!avoida?)(late(?!st)|penalty)|previous|prior|last|pastdue|overdue|forward/,
    0,
  ],
  [
    /payoff|principal|interest|infull|subtotal|enclosed|(amount|total|deposit)paid|paidtodate|paymentreceived|deduct$|save$/,
    0,
  ],
  [/min(imum)?(amount|payment)?due|minimum(payment|amount)/, 12],
  [
    /(amount|amt|total|balance|payment|premium|instal+ment)(is)?(now)?(due|owed|owing|payable|outstanding)/,
    10,
  ],
  [
    /pleasepay|pleaseremit|paythis|(amount|total|left)topay|youowe|duenow|^topay/,
    10,
  ],
  [
    /(monthly|regular|scheduled|next|total)(payment|instal+ment)|(payment|instal+ment|autopay)(amount|of)|(bill|total|balance)is$/,
    8,
  ],
  [
    /newbalance|^(your|current)?balance$|^outstanding$|(receiv|pa[iy])e?d?(by|onorbefore)|^(is)?due(by|on)/,
    7,
  ],
  [
    /^(grand|invoice|bill)?total(amount|bill|usd|cad|inc\w{0,9})?$|invoiceamount/,
    6,
  ],
  [/total(current|new)?charges|accountbalance|^to\w{1,30}pay$/, 3],
  [/^(amount|premium|payment|instal+ment)$/, COLUMN_HEADING_WEIGHT],
  [/tax|fee|discount|deposit|charge|balance|credit/, 0],
];

/** Shows that a bill's only legible amount may not be the amount due. */
export const OTHER_AMOUNT_WORD =
  /payoff|principal|previous|\b(?:last|late|fee|paid|credit|cr|sub ?total|total|balance|qty)\b/i;

export const dueDateLabelRules: LabelRule[] = [
  [/(pastdue|delinquent|late)after$/, 6],
  [
    /after|previous|last|received$|nextbill|nextread|period|expir|effective|matur|deduct(?!ed)|discount|save/,
    0,
  ],
  [/duedate|datedue/, 10],
  [
    /(due|pay|payable|paid|payment|received|remit|infull|reache?s?us|arrives?)(on)?(or)?(by|before|nolaterthan)(\w{3,6}day)?$|due(on)?(\w{3,6}day)?$|paybydate|deadline/,
    9,
  ],
  [/nextpayment|autopay|draft|withdraw|debit|deducted|^scheduledfor/, 7],
  [/date|issued|statement|invoice|billed|printed|asof|from|through/, 0],
];

export const issueDateLabelRules: LabelRule[] = [
  [
    /(invoice|bill|billing|statement|issue)date|issued(on)?$|dateof(issue|invoice)|dated$/,
    10,
  ],
  [/due|service|ship|order|deliver|event|job|work|start|end|paid|payment/, 0],
  [/date$/, 8],
];

/** The day count of "Net 30" or "due within 14 days", unless it runs from receipt or the month's end. */
export const PAYMENT_TERM_DAYS =
  /(?:(?<=\bnet[ -]?)\d{1,3}(?![.,]?\d| ?%)|(?<=(?:(?:due|payable|pay|payment|remit) ?(?:with)?in|terms:?) ?)\d{1,3}(?= ?days))(?![^\n]{0,12}(?:eom|end ?of|receipt))/gi;

const VEHICLE_WORD =
  /\b(auto|vehicle|vin|truck|car|bmw|chevrolet|dodge|ford|gmc|honda|hyundai|jeep|kia|mazda|mercedes|nissan|ram|subaru|tesla|toyota|volkswagen)\b/i;

/** Each pattern that occurs in the bill's text adds its weight to the kind. */
export const kindSignals: Record<
  BillKind,
  [pattern: RegExp, weight: number][]
> = {
  utility: [
    [/kwh|\btherms?\b|\b[chm]cf\b|\d ?[mg]bps/i, 4],
    [/utilit(y|ies)|\bmeter\b|\busage\b/i, 3],
    [
      /sewer|wastewater|stormwater|refuse|trash|recycl|sanitation|inte(rn|m)et|broadband|wireless|electricity|natural ?gas/i,
      2,
    ],
    [/\b(electric|gas|water|energy|power|fiber|cable|gallons|waste)\b/i, 1],
    [/(service|billing) ?(period|address)|monthly/i, 1],
  ],
  invoice: [
    [/invoice/i, 3],
    [
      /\blabou?r\b|\bparts\b|materials|repair|replace|\binstall(ed|ation)?\b|service ?call|treatment|inspection|\bhire\b/i,
      2,
    ],
    [/\bqty\b|quantity|sub ?total|\bnet ?\d\d\b|bill ?to/i, 1],
    [/sold ?to|\bdeposit\b|\bjob\b|work ?order|estimate ?(no|#)/i, 1],
    [/\bterms\b|(up)?on ?receipt|due ?within/i, 1],
  ],
  vehicle_payment: [
    [/\b(loan|lease|lessee)\b/i, 4],
    [/principal|payoff|\bapr\b(?![ .-]*\d)|maturity|payments ?remaining/i, 3],
    [/financ(e|ial|ing)\b|acceptance|motor ?credit|credit ?union/i, 1],
    [VEHICLE_WORD, 1],
  ],
  vehicle_insurance: [
    [/insurance|\binsured\b|casualty|assurance|indemnity/i, 3],
    [/\bpolicy/i, 2],
    [/premium|coverage|collision|liability|deductible/i, 2],
    [VEHICLE_WORD, 1],
  ],
};

/** A heading made only of these words names the document, not the payee. */
export const headingWords = new Set(
  `a account amount and auto automobile balance bill billing car charges commercial copy coupon customer date
  details due electric electricity energy final finance for from gas here important information installment
  insurance internet invoice is lease loan monthly natural new no notice now number of original page paid past
  pay payment personal please policy premium quarterly ready receipt reminder renewal residential sales service services
  sewer statement summary tax thank the this to total utility vehicle water you your`.split(
    /\s+/,
  ),
);

export const COMPANY_WORD =
  /\b(inc|llc|llp|ltd|co|corp|corporation|company|cooperative|bank|union|mutual|insurance|financial|finance|credit|utilities|district|authority|city of|town of|services|group|sons|plumbing|roofing|landscaping|lawn care|pest control|cleaning|painting|heating|electric|construction|rentals|catering|supply|inte(rn|m)et|wireless|energy|power)\b/i;
export const PAYEE_LABEL =
  /(?:payable ?to|(?:remit|mail|send)(?: payments?| checks?) ?to|remit ?to|^pay ?to\b|^from(?=:|$)|^(?:invoice|bill) ?from|^payee|^billed ?by):? ?/i;
export const CUSTOMER_LABEL =
  /^((bill(ed)?|sold|ship|invoice) ?to|to:|customer|client|(named )?insured|service ?(for|address)|prepared ?for|dear|hello|hi)\b/i;
export const PAYMENT_WORD = /pay|bill|online/i;
