/** Replaces each Lucide icon with one host element. Icons are decorative, and their SVG is slow. */
export default 'LucideIcon';
