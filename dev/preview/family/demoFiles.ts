/** The photo and the document in the demo family's history. */

const LANDSCAPE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000" viewBox="0 0 160 100">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#8DB9E8"/><stop offset="0.6" stop-color="#FFD9A0"/>
  </linearGradient>
  <rect width="160" height="100" fill="url(#sky)"/>
  <circle cx="120" cy="40" r="17" fill="#FFF1D0" opacity="0.45"/>
  <circle cx="120" cy="40" r="11" fill="#FFA044"/>
  <path d="M78 20h22M72 24h20M12 14h18" stroke="#FFF" stroke-width="4.5" stroke-linecap="round" opacity="0.7"/>
  <path d="M60 70Q120 44 160 58V100H60Z" fill="#9DBFA0"/>
  <path d="M0 64Q40 42 84 64T160 66V100H0Z" fill="#6A9E78"/>
  <path d="M35 57L38 36H46L49 57Z" fill="#FAF7F2"/>
  <path d="M37 36L42 30L47 36ZM40.5 51h3v6h-3Z" fill="#833B0B"/>
  <path d="M32 25L52 45M52 25L32 45" stroke="#5B3A1E" stroke-width="1.8" stroke-linecap="round"/>
  <path d="M41 57Q36 68 62 82H78Q42 68 43 57Z" fill="#EBD9AE"/>
  <path d="M0 82Q50 70 100 84T160 80V100H0Z" fill="#356B4B"/>
</svg>`;

const TICKET_LINES = [
  'Train ticket',
  'Passenger: Anna',
  'Sunday, arrives 12:00',
  'Coach C, seat 42',
];

export function createLandscapePhoto(): File {
  return new File([LANDSCAPE_SVG], 'Mill.svg', { type: 'image/svg+xml' });
}

/** A one-page PDF. It is ASCII, so string lengths are byte offsets. */
export function createTicketDocument(): File {
  const text = `BT /F1 18 Tf 30 TL 36 184 Td ${TICKET_LINES.map((line) => `(${line})'`).join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 420 220]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  const entryCount = objects.length + 1;
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${entryCount}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return new File([body, crossReferences, trailer], 'Tickets.pdf', { type: 'application/pdf' });
}
