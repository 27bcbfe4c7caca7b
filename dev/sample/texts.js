// What the joiner would have typed, in each of the app's languages.
export const SAMPLE_TEXTS = {
  en: {
    terms: {
      paymentTerms: 'By Pix or card',
      notes:
        'Delivery and installation included, with a 2-year warranty. Stone, appliances, plumbing and wiring are not included.',
    },
    clauses: [
      '1. The lead time runs from the final measurement and the deposit.',
      '2. A change after approval is quoted again before it is made.',
    ].join('\n'),
    labels: {
      width: 'Width',
      depth: 'Depth',
      ceiling: 'Ceiling',
      waterOffset: 'Corner to water',
      waterHeight: 'Water height',
      socketHeight: 'Socket height',
      doorway: 'Doorway',
    },
    kitchen: {
      name: 'Kitchen',
      clientNotes: 'Side gate. The stone is fitted the week after us.',
      wallNote: 'Sink wall',
      planNote: 'Floor plan',
      ledStrip: 'LED strip',
    },
    wardrobe: {
      name: 'Main bedroom',
      clientNotes: 'Book the service lift. Work is allowed from 8:00 to 17:00.',
      wallNote: 'Recess',
    },
    tvPanel: { name: 'TV lounge', wallNote: 'TV wall' },
    apartment: {
      name: 'Apartment 82',
      kitchen: 'Kitchen',
      bathroom: 'Bathroom',
      bedroom: 'Bedroom',
      office: 'Office',
      granite: 'Granite worktop',
    },
  },
  'pt-BR': {
    terms: {
      paymentTerms: 'Por Pix ou cartão',
      notes:
        'Frete e montagem inclusos, com 2 anos de garantia. Não inclui pedra, eletrodomésticos, hidráulica e elétrica.',
    },
    clauses: [
      '1. O prazo conta a partir da medição final e do pagamento da entrada.',
      '2. Alterações após a aprovação são orçadas de novo antes da execução.',
    ].join('\n'),
    labels: {
      width: 'Largura',
      depth: 'Profundidade',
      ceiling: 'Pé-direito',
      waterOffset: 'Do canto à água',
      waterHeight: 'Altura da água',
      socketHeight: 'Altura da tomada',
      doorway: 'Vão da porta',
    },
    kitchen: {
      name: 'Cozinha',
      clientNotes: 'Portão lateral. A pedra entra na semana seguinte à montagem.',
      wallNote: 'Parede da pia',
      planNote: 'Planta',
      ledStrip: 'Fita de LED',
    },
    wardrobe: {
      name: 'Quarto do casal',
      clientNotes: 'Reservar o elevador de serviço. Obra permitida das 8h às 17h.',
      wallNote: 'Vão do armário',
    },
    tvPanel: { name: 'Sala de TV', wallNote: 'Parede da TV' },
    apartment: {
      name: 'Apartamento 82',
      kitchen: 'Cozinha',
      bathroom: 'Banheiro',
      bedroom: 'Quarto',
      office: 'Escritório',
      granite: 'Bancada de granito',
    },
  },
};
