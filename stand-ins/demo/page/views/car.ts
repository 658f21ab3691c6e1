import { svg } from 'lit-html';

/** A hatchback from the side, facing right: 132 wide, centred on 0, with its wheels on 0. */
export const CAR = svg`
  <ellipse cy="1" rx="68" ry="4" fill="#000" opacity=".55" />
  <path d="M-64-12v-17q0-5 4-8l13-13q3-3 9-3h42q6 0 11 4l17 14 24 4q10 2 10 11v8q0 3-4 3h-122q-4 0-4-3z" fill="#F2F2F2" />
  <path d="M-50-36l9-10q2-2 5-2h17v13zM-15-48h18q5 0 8 3l13 11-39-1z" fill="#20262B" />
  <path d="M-17-33v20M-64-17h130" stroke="#C9C9C9" fill="none" />
  <rect x="57" y="-26" width="9" height="4" rx="2" fill="#FFF6C2" />
  <rect x="-64" y="-30" width="5" height="5" rx="1.5" fill="#F87171" />
  ${[-39, 41].map((x) => svg`<circle cx=${x} cy="-11" r="12" fill="#0B0B0B" /><circle cx=${x} cy="-11" r="6" fill="#9A9A9A" />`)}`;
