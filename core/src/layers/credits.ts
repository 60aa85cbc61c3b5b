import type { LayerDefinition, Licence } from './layer-definition';

export type Credit = Pick<LayerDefinition, 'publisher' | 'licence'>;

function createOpenGovernmentLicence(jurisdiction: string, url: string): Licence {
  const name = `Open Government Licence – ${jurisdiction}`;
  return { name, url, attribution: `Contains information licensed under the ${name}.` };
}

const CANADA_LICENCE = createOpenGovernmentLicence(
  'Canada',
  'https://open.canada.ca/en/open-government-licence-canada',
);
const NOVA_SCOTIA_LICENCE = createOpenGovernmentLicence(
  'Nova Scotia',
  'https://novascotia.ca/opendata/licence.asp',
);
const ONTARIO_LICENCE = createOpenGovernmentLicence(
  'Ontario',
  'https://www.ontario.ca/page/open-government-licence-ontario',
);
const BRITISH_COLUMBIA_LICENCE = createOpenGovernmentLicence(
  'British Columbia',
  'https://www2.gov.bc.ca/gov/content/data/open-data/open-government-licence-bc',
);

const NATURAL_RESOURCES = 'Nova Scotia Department of Natural Resources';

export const CREDITS = {
  naturalResourcesCanada: { publisher: 'Natural Resources Canada', licence: CANADA_LICENCE },
  mapbox: {
    publisher: 'Mapbox',
    licence: {
      name: 'Mapbox Terms of Service',
      url: 'https://www.mapbox.com/legal/tos',
      attribution: '© Mapbox',
    },
  },
  computedGrid: {
    publisher: 'Computed from the provincial grid definition',
    licence: {
      name: 'Computed by this app',
      url: null,
      attribution: 'An unofficial copy of the provincial grid.',
    },
  },

  novaScotiaOpen: { publisher: 'Province of Nova Scotia', licence: NOVA_SCOTIA_LICENCE },
  novaScotiaRegistry: { publisher: `${NATURAL_RESOURCES} (NovaROC)`, licence: NOVA_SCOTIA_LICENCE },
  novaScotiaSurvey: { publisher: NATURAL_RESOURCES, licence: NOVA_SCOTIA_LICENCE },
  novaScotiaDigitalProduct: {
    publisher: NATURAL_RESOURCES,
    licence: {
      name: 'Nova Scotia Digital Data Licence',
      url: null,
      attribution: `Source: ${NATURAL_RESOURCES}.`,
    },
  },
  novaScotiaUnstated: {
    publisher: NATURAL_RESOURCES,
    licence: { name: 'No licence stated', url: null, attribution: `Source: ${NATURAL_RESOURCES}.` },
  },
  novaScotiaLidar: {
    publisher: 'Province of Nova Scotia',
    licence: {
      name: 'Nova Scotia Unrestricted Map Services Licence',
      url: 'https://nsgiwa.novascotia.ca/documents/licenses/unrestricted/unrestrictedLicense.pdf',
      attribution:
        'Reproduced and distributed with the permission of the Department of Service Nova Scotia. The Province does not endorse this product and provides the data without warranty.',
    },
  },
  novaScotiaParcels: {
    publisher: 'Province of Nova Scotia',
    licence: {
      name: 'Nova Scotia Restricted Map Services Licence',
      url: null,
      attribution:
        'Contains information obtained under license from the Province of Nova Scotia which is provided without warranty or liability for errors or omissions.',
    },
  },

  ontarioOpen: { publisher: 'Land Information Ontario', licence: ONTARIO_LICENCE },
  ontarioSurvey: { publisher: 'Ontario Geological Survey', licence: ONTARIO_LICENCE },
  ontarioRegistry: {
    publisher: 'Ontario Mining Lands Administration System (MLAS)',
    licence: {
      name: 'Crown copyright, used with permission',
      url: null,
      attribution: "© King's Printer for Ontario. Source: Mining Lands Administration System.",
    },
  },

  britishColumbiaOpen: {
    publisher: 'Province of British Columbia',
    licence: BRITISH_COLUMBIA_LICENCE,
  },
  britishColumbiaRegistry: {
    publisher: 'British Columbia Mineral Titles Branch',
    licence: BRITISH_COLUMBIA_LICENCE,
  },
  britishColumbiaSurvey: {
    publisher: 'British Columbia Geological Survey',
    licence: BRITISH_COLUMBIA_LICENCE,
  },
  britishColumbiaAccessOnly: {
    publisher: 'Province of British Columbia',
    licence: {
      name: 'Access Only, used with permission',
      url: null,
      attribution: '© Province of British Columbia.',
    },
  },
} satisfies Record<string, Credit>;
