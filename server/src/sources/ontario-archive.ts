/** Ontario's daily export of its mining lands system: about 200 MB, with one member a layer. */
export const OPERATIONAL_ARCHIVE_URL =
  'https://www.geologyontario.mines.gov.on.ca/mmd/mines/documents/claimaps/mlas_operational_gis_data.zip';
