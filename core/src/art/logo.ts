import { snowflake } from './parts';

export const logo = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
<path d="M44 4.30a8 8 0 0 1 8 0l31.8 18.40a8 8 0 0 1 4 6.90v36.80a8 8 0 0 1-4 6.90L52 91.70a8 8 0 0 1-8 0L12.2 73.30a8 8 0 0 1-4-6.90V29.60a8 8 0 0 1 4-6.90z" fill="#111214"/>
${snowflake({ x: 48, y: 48, arm: 'M0 0V-27M-6.5 -22.1L0 -15.7L6.5 -22.1', stroke: 4.6, color: '#F7CA21' })}
</svg>`;
