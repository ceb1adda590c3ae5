import path from 'node:path';

export interface GeodataConfig {
  /** A file path or an HTTP URL. */
  configuredSource: string | undefined;
  /** Used where it exists and no other source is available. */
  defaultSourcePath: string;
  officialUrl: string;
  /** The last valid reply of `officialUrl`. */
  downloadPath: string;
  outputPath: string;
  /** Records the inputs from which `outputPath` was built. */
  manifestPath: string;
}

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export function getGeodataConfig(projectDirectory = PROJECT_DIRECTORY): GeodataConfig {
  return {
    configuredSource: process.env.GEODATA_SOURCE || undefined,
    defaultSourcePath: path.join(
      projectDirectory,
      '../shared/third-party/geodata/hunting_grounds.geojson',
    ),
    officialUrl:
      'https://prostor.zgs.gov.si/geoserver/wfs?service=WFS&version=2.0.0&request=GetFeature' +
      '&typeNames=pregledovalnik:lovisca&outputFormat=application/json&srsName=EPSG:3794',
    downloadPath: path.join(projectDirectory, 'generated/geodata-download.geojson'),
    outputPath: path.join(projectDirectory, 'generated/geodata/grounds.json'),
    manifestPath: path.join(projectDirectory, 'generated/geodata-manifest.json'),
  };
}
