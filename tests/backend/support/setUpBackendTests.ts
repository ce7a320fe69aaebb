import '../../../dev/functions/disableMetadataProbe';

jest.mock('firebase-functions/logger');
