export const chequeredFlag = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 20 20">
<path d="M2 2h15v11H4v6H2z" fill="#FFFFFF"/>
<path d="M4 3h3v3H4zM10 3h3v3h-3zM7 6h3v3H7zM13 6h3v3h-3zM4 9h3v3H4zM10 9h3v3h-3z" fill="#111214"/>
</svg>`;
