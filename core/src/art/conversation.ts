export const conversation = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 150 150">
<ellipse cx="75" cy="139" rx="56" ry="4" fill="#111214" opacity=".12"/>
<g stroke="#111214" stroke-width="3" stroke-linejoin="round" stroke-linecap="round">
<path d="M22 18h68a14 14 0 0 1 14 14v34a14 14 0 0 1-14 14H40L22 96V80A14 14 0 0 1 8 66V32a14 14 0 0 1 14-14z" fill="#FFFFFF"/>
<path d="M26 38h58M26 52h32" stroke="#B8C1D1" stroke-width="5"/>
<path d="M70 62h58a14 14 0 0 1 14 14v26a14 14 0 0 1-14 14v16l-18-16H70a14 14 0 0 1-14-14V76a14 14 0 0 1 14-14z" fill="#F7CA21"/>
<path d="M81 89h.1M99 89h.1M117 89h.1" stroke-width="9"/>
</g>
</svg>`;
