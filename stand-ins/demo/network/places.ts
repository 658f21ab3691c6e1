export interface Town {
  name: string;
  postcode: string;
  lat: number;
  lng: number;
  /** Inhabitants in thousands, roughly. It sets the town's share of the stations and how far they spread. */
  size: number;
}

const town = (name: string, postcode: string, lat: number, lng: number, size: number): Town => ({
  name,
  postcode,
  lat,
  lng,
  size,
});

export const BERLIN = town('Berlin', '10178', 52.52, 13.405, 3700);

export const TOWNS: readonly Town[] = [
  BERLIN,
  town('Hamburg', '20095', 53.551, 9.994, 1900),
  town('München', '80331', 48.137, 11.575, 1500),
  town('Köln', '50667', 50.938, 6.96, 1080),
  town('Frankfurt am Main', '60311', 50.111, 8.682, 770),
  town('Stuttgart', '70173', 48.776, 9.183, 630),
  town('Düsseldorf', '40213', 51.226, 6.777, 630),
  town('Leipzig', '04109', 51.34, 12.375, 610),
  town('Dortmund', '44135', 51.514, 7.465, 590),
  town('Essen', '45127', 51.456, 7.012, 580),
  town('Bremen', '28195', 53.076, 8.807, 570),
  town('Dresden', '01067', 51.05, 13.738, 560),
  town('Hannover', '30159', 52.374, 9.739, 540),
  town('Nürnberg', '90403', 49.452, 11.077, 520),
  town('Bielefeld', '33602', 52.021, 8.535, 340),
  town('Bonn', '53111', 50.735, 7.101, 330),
  town('Münster', '48143', 51.962, 7.626, 320),
  town('Mannheim', '68159', 49.488, 8.466, 310),
  town('Karlsruhe', '76133', 49.009, 8.404, 310),
  town('Augsburg', '86150', 48.369, 10.898, 300),
  town('Aachen', '52062', 50.776, 6.084, 250),
  town('Braunschweig', '38100', 52.264, 10.524, 250),
  town('Kiel', '24103', 54.313, 10.113, 250),
  town('Chemnitz', '09111', 50.833, 12.92, 250),
  town('Magdeburg', '39104', 52.131, 11.632, 240),
  town('Freiburg im Breisgau', '79098', 47.995, 7.85, 230),
  town('Lübeck', '23552', 53.867, 10.686, 220),
  town('Erfurt', '99084', 50.978, 11.029, 210),
  town('Rostock', '18055', 54.088, 12.14, 210),
  town('Kassel', '34117', 51.313, 9.48, 200),
  town('Saarbrücken', '66111', 49.24, 6.997, 180),
  town('Potsdam', '14467', 52.396, 13.059, 180),
  town('Osnabrück', '49074', 52.279, 8.047, 170),
  town('Regensburg', '93047', 49.015, 12.098, 160),
  town('Würzburg', '97070', 49.794, 9.93, 130),
  town('Ulm', '89073', 48.398, 9.992, 130),
  town('Koblenz', '56068', 50.357, 7.594, 110),
  town('Trier', '54290', 49.756, 6.641, 110),
  town('Cottbus', '03046', 51.76, 14.334, 100),
  town('Gießen', '35390', 50.584, 8.678, 90),
];

/** All made up. */
export const BRANDS: readonly string[] = [
  'Zapfwerk',
  'Nordfunke',
  'Tankwiesel',
  'Blaumeise',
  'Fahrwohl',
  'Lindwurm',
  'Rastlos',
  'Weitweg',
  'Silberpfad',
  'Kolbenglück',
  'Morgentau',
  'Drehzahl',
  'Eisvogel',
  'Rotmilan',
  'Fernweh',
  'Wegwarte',
  'Quellgold',
  'Brummel',
  'Hasensprung',
  'Tourwind',
  'Kurvenreich',
  'Pendlerglück',
  'Bergfink',
  'Flinkfuchs',
  'Zugvogel',
  'Leuchtfeuer',
  'Oktanien',
  'Volle Fahrt',
  'Siebenmeilen',
];

export const STREETS: readonly string[] = [
  'Hauptstraße',
  'Bahnhofstraße',
  'Industriestraße',
  'Ringstraße',
  'Lindenallee',
  'Hafenweg',
  'Am Stadtpark',
  'Mühlendamm',
  'Kastanienallee',
  'Alte Landstraße',
  'Am Wasserturm',
  'Ziegeleiweg',
  'Nordring',
  'Südring',
  'Feldstraße',
  'Brückenstraße',
  'Gewerbepark',
  'Uferstraße',
  'Birkenchaussee',
  'Am Güterbahnhof',
];
