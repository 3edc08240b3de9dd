const MATERIALS = {
  plastic_pet: { icon: 'bottle-soda-classic-outline', tone: 'info' },
  paper: { icon: 'newspaper-variant-outline', tone: 'neutral' },
  cardboard: { icon: 'package-variant-closed', tone: 'warning' },
  glass: { icon: 'bottle-wine-outline', tone: 'brand' },
  aluminium: { icon: 'cup-outline', tone: 'lime' },
  ewaste: { icon: 'cellphone-link', tone: 'danger' },
};

const CATEGORIES = {
  cleaning: { icon: 'spray-bottle', tone: 'info' },
  repairs: { icon: 'wrench-outline', tone: 'warning' },
  handyman: { icon: 'hammer-screwdriver', tone: 'brand' },
  plumbing: { icon: 'water-pump', tone: 'info' },
  electrical: { icon: 'flash-outline', tone: 'warning' },
  painting: { icon: 'format-paint', tone: 'danger' },
  gardening: { icon: 'flower-outline', tone: 'lime' },
  moving: { icon: 'truck-outline', tone: 'neutral' },
};

// Each gives the `{ icon, tone }` of an IconDisc or a ListRow.
export const materialLook = (code) => MATERIALS[code] ?? { icon: 'recycle', tone: 'brand' };
export const categoryLook = (code) => CATEGORIES[code] ?? { icon: 'toolbox-outline', tone: 'neutral' };
