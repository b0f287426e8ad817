import licences from '../assets/licences.json';

// scripts/collectLicences.js generates licences.json.
const { textByFileName, libraries } = licences;

export const LICENCE_SECTIONS = [
  {
    title: 'Type and icons',
    data: [
      {
        name: 'Pinyon Script',
        purpose: 'His copperplate is traced from it.',
        licence: 'OFL-1.1',
        fontFamily: 'PinyonScript-Regular',
        text: textByFileName['PinyonScript-OFL.txt'],
      },
      {
        name: 'Crimson Pro',
        purpose: 'The chapters are set in it.',
        licence: 'OFL-1.1',
        fontFamily: 'CrimsonPro-Regular',
        text: textByFileName['CrimsonPro-OFL.txt'],
      },
      {
        name: 'Manrope',
        purpose: 'The type that you are reading now.',
        licence: 'OFL-1.1',
        fontFamily: 'Manrope-Bold',
        text: textByFileName['Manrope-OFL.txt'],
      },
      {
        name: 'Hershey and EMS fonts',
        purpose: 'The earlier keepers write in them.',
        licence: 'Hershey, OFL-1.1',
        icon: 'draw',
        text: textByFileName['SingleLineFonts.txt'],
      },
      {
        name: 'Material Design Icons',
        purpose: 'The quill and the other icons, by Pictogrammers.',
        licence: 'Apache-2.0',
        icon: 'feather',
        text: textByFileName['MaterialDesignIcons-Apache-2.0.txt'],
      },
    ],
  },
  {
    title: 'Reading your hand',
    data: [
      {
        name: 'PaddleOCR',
        purpose: 'The model that reads handwriting on this device.',
        licence: 'Apache-2.0',
        icon: 'glasses',
        text: textByFileName['PaddleOCR-Apache-2.0.txt'],
      },
      {
        name: 'SUBTLEX-US word list',
        purpose: 'Word counts by Marc Brysbaert and Boris New.',
        licence: 'ISC',
        icon: 'book-alphabet',
        text: textByFileName['SUBTLEX-ISC.txt'],
      },
    ],
  },
  { title: 'Libraries', data: libraries },
];
