import {deflateSync} from 'node:zlib';

/** A PDF of 36 × 24 inch sheets, each given as its drawing operators. */
export function pdfOf(pages: (string | Buffer)[], {rotate = 0, trailer = ''} = {}) {
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const font = '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${kids}]>>`,
    ...pages.flatMap((operators, index) => {
      const stream = deflateSync(operators, {level: 1}).toString('latin1');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 2592 1728]/Rotate ${rotate}` +
          `/Resources<</Font<</F ${font}>>>>/Contents ${4 + 2 * index} 0 R>>`,
        `<</Filter/FlateDecode/Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  let pdf = '%PDF-1.7\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const end = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${pdf.length}\n%%EOF`;
  return Buffer.from(pdf + table + end, 'latin1');
}

export const RED_SHEET = '1 0 0 rg 0 0 2592 1728 re f';
export const BLUE_SHEET = '0 0 1 rg 0 0 2592 1728 re f';
