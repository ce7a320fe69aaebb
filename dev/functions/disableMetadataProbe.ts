// Google's libraries probe the cloud metadata address unless this is set before they load.
process.env.METADATA_SERVER_DETECTION = 'none';
