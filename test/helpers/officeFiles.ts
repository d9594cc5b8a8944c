import AdmZip from 'adm-zip';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

export const DOCX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

function buildRelationship(type, target) {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="rId1" Type="${RELATIONSHIPS}/${type}" Target="${target}"/></Relationships>`;
}

/** The first of `parts` is the main part. */
function createPackage(mimeType, parts) {
  const [mainPath] = Object.keys(parts);
  const zip = new AdmZip();
  for (const [partPath, xml] of Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/${mainPath}" ContentType="${mimeType}.main+xml"/></Types>`,
    '_rels/.rels': buildRelationship('officeDocument', mainPath),
    ...parts,
  })) {
    zip.addFile(partPath, Buffer.from(xml));
  }
  return zip.toBuffer();
}

export function createDocx(bodyXml) {
  return createPackage(DOCX_MIME_TYPE, {
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
  });
}

function buildRow(cells, rowIndex) {
  const cellElements = cells.map((cell, columnIndex) => {
    const reference = `${'ABCDEF'[columnIndex]}${rowIndex + 1}`;
    return typeof cell === 'number'
      ? `<c r="${reference}"><v>${cell}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
}

export function createXlsx(rows) {
  const namespace = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  return createPackage(XLSX_MIME_TYPE, {
    'xl/workbook.xml': `<workbook ${namespace} xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationship(
      'worksheet',
      'worksheets/sheet1.xml',
    ),
    'xl/worksheets/sheet1.xml': `<worksheet ${namespace}><sheetData>${rows.map(buildRow).join('')}</sheetData></worksheet>`,
  });
}
