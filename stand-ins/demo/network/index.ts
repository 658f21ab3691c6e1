export { pricesCsv, stationsCsv } from './csv';
export { generateNetwork, type MadeUpStation } from './generate';
