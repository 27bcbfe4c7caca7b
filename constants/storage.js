// The kinds of file in app storage, as options of services.files.importFile.
export const FILE_TYPES = {
  photo: { directory: 'photos', extension: 'jpg' },
  logo: { directory: 'logos', extension: 'png' },
  quotePdf: { directory: 'quotes', extension: 'pdf' },
};
