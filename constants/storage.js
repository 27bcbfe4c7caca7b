// The kinds of file in app storage, as options of services.files.importFile.
export const FILE_TYPES = {
  photo: { directory: 'photos', extension: 'jpg' },
  transparentPhoto: { directory: 'photos', extension: 'png' },
  logo: { directory: 'logos', extension: 'png' },
  picture: { directory: 'pictures', extension: 'jpg' },
  quotePdf: { directory: 'quotes', extension: 'pdf' },
  receiptPdf: { directory: 'receipts', extension: 'pdf' },
};

// A picture is about 150 kB, and prints at over 200 dpi across an A4 page. Fewer passes show bands.
export const PICTURE_QUALITY = { width: 1440, height: 1080, passCount: 64 };
export const PICTURE_JPEG_QUALITY = 0.88;
