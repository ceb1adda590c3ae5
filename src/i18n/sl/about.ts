export const about = {
  version: 'Različica {{version}} · podatki z dne {{date}}',
  disclaimerTitle: 'Omejitev odgovornosti',
  disclaimer: {
    sources:
      'Podatki v Zalazu so iz javnih virov, so zgolj informativni in niso pravno zavezujoči. Uporabljate jih na lastno odgovornost.',
    seasons:
      'Odprta lovna doba še ni dovoljenje za lov. Veljajo uradni predpisi in načrt odvzema vašega lovišča.',
    boundaries: 'Meje in položaji GPS so približni. Lov ni dovoljen povsod znotraj lovišča.',
  },
  privacyTitle: 'Kaj zapusti telefon',
  privacy: {
    entries: {
      title: 'Seznami, fotografije in posnetki',
      message:
        'Ostanejo v tem telefonu, razen če jih delite ali izvozite oziroma imate vklopljeno varnostno kopiranje telefona. Registracije in sledenja ni.',
    },
    group: {
      title: 'Skupina',
      message:
        'Koda skupine, vaše ime ter točke in opombe, ki jih delite, se pošljejo Zalazovemu strežniku. Vidi jih vsak, ki pozna kodo. Točka se po eni uri izbriše.',
    },
    weather: {
      title: 'Vreme',
      message:
        'Izbrani položaj, zaokrožen na približno kilometer, se pošlje Zalazovemu strežniku, ta pa ga posreduje službi MET Norway.',
    },
    map: {
      title: 'Zemljevid',
      message: 'Google in Geodetska uprava prejmeta zahteve za območje, ki si ga ogledujete.',
    },
  },
  sourcesTitle: 'Viri podatkov',
  sources: {
    seasons: {
      title: 'Lovne dobe in zavarovane vrste',
      credit:
        'Uredba o določitvi divjadi in lovnih dob; Uredba o zavarovanih prosto živečih živalskih vrstah (Uradni list RS)',
    },
    grounds: { title: 'Lovišča', credit: 'Vir: Zavod za gozdove Slovenije' },
    tiles: {
      title: 'Ortofoto, relief in parcele',
      credit: 'Geodetska uprava Republike Slovenije, CC BY 4.0',
    },
    baseMap: { title: 'Osnovni zemljevid', credit: 'Google Maps' },
    forecast: { title: 'Napoved', credit: 'Podatki: MET Norway, CC BY 4.0' },
    radar: { title: 'Radar in toča', credit: 'Vir: ARSO' },
    outline: { title: 'Obris Slovenije', credit: 'Natural Earth, javna last' },
    icons: {
      title: 'Ikone',
      credit:
        'Material Design Icons, Apache 2.0. Nekatere silhuete živali so z game-icons.net, CC BY 3.0.',
    },
  },
};
