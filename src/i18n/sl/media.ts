export const media = {
  photo: {
    name: 'Fotografija',
    capture: 'Fotografiraj',
    captureFailed:
      'Fotografija ni posneta. Preverite, ali je v telefonu dovolj prostora, in poskusite znova.',
    open: 'Odpri fotografijo {{number}}',
    remove: 'Odstrani fotografijo {{number}}',
    removeTitle: 'Želite odstraniti fotografijo?',
    unreadable: 'Fotografije ni mogoče odpreti',
  },
  video: {
    name: 'Video',
    capture: 'Začni snemanje',
    captureFailed:
      'Video ni posnet. Preverite, ali je v telefonu dovolj prostora, in poskusite znova.',
    open: 'Predvajaj video {{number}}',
    remove: 'Odstrani video {{number}}',
    removeTitle: 'Želite odstraniti video?',
    unreadable: 'Videa ni mogoče predvajati',
  },
  stopRecording: 'Ustavi snemanje',
  flash: 'Bliskavica',
  remove: 'Odstrani',
  removeMessage: 'V galeriji telefona ni kopije tega posnetka.',
  unreadableMessage: 'Datoteka manjka ali je poškodovana. Morda je še v varnostni kopiji.',
  loadFailed: 'Fotografij in videov ni bilo mogoče naložiti.',
  previous: 'Prejšnji posnetek',
  next: 'Naslednji posnetek',
  position: '{{number}} od {{itemCount}}',
  denied: {
    camera: 'Za fotografiranje in snemanje Zalazu dovolite uporabo kamere.',
    microphone: 'Za snemanje videa Zalazu dovolite uporabo mikrofona.',
  },
  unavailable: {
    camera: 'Ta naprava nima kamere, zato ne more fotografirati ali snemati.',
    microphone: 'Ta naprava nima mikrofona, zato ne more snemati videa.',
  },
  cameraFailedTitle: 'Kamera ni na voljo',
  cameraFailedMessage:
    'Morda jo uporablja druga aplikacija ali pa je naprava nima. Vnos lahko shranite tudi brez posnetka.',
  protectedTitle: 'Zavarovana vrsta',
  protectedMessage: 'Če se lokacija razve, lahko kdo žival vznemirja ali ji škoduje.',
  includeLocation: 'Vključi lokacijo',
  shareWithLocation: 'Deli z lokacijo',
  shareWithoutLocation: 'Deli brez lokacije',
};
