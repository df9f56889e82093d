/** Italian, with tu. */
export const it = {
  'boat.title': 'Barca',
  'boat.register': 'Aggiungi una barca',
  'boat.name': 'Nome',
  'boat.className': 'Classe',
  'boat.sailNumber': 'Numero velico',
  'boat.sailNumber.hint': 'Le uscite passate mantengono il numero di allora.',
  'boat.gone': 'Questa barca non è più tua e non sei nel suo equipaggio.',
  'boat.crew': 'Equipaggio',
  'boat.crew.hint':
    'L’equipaggio condivide la checklist e può registrare uscite con questa barca. La zona privata dell’armatore taglia anche quelle uscite.',
  'boat.crew.owner': 'Armatore',
  'boat.crew.add': 'Aggiungi equipaggio',
  'boat.crew.addThis': 'Aggiungi',
  'boat.crew.aboard': 'A bordo',
  'boat.crew.remove': 'Rimuovi {name}',
  'boat.crew.remove.title': 'Rimuovere {name} dall’equipaggio?',
  'boat.crew.remove.message':
    'Perde subito la checklist. Le sue uscite restano.',
  'boat.crew.remove.confirm': 'Rimuovi',
  'boat.leave': 'Lascia l’equipaggio',
  'boat.leave.title': 'Lasciare l’equipaggio di {name}?',
  'boat.leave.message': 'Perdi la checklist. Le tue uscite restano.',
  'boat.delete': 'Elimina barca',
  'boat.delete.title': 'Eliminare {name}?',
  'boat.delete.message':
    'Spariscono anche equipaggio, checklist e iscrizioni. Le sue uscite restano.',

  'boats.boat': 'Barca',
  'boats.chosen': 'Barca: {name}',
  'boats.none': 'Nessuna barca',
  'boats.former': 'Una barca precedente',
  'boats.checklistProgress': 'Fatto: {done, number} su {count, number}',

  'calendar.date': 'Data',
  'calendar.timeHint':
    'Secondo l’orologio di questo telefono, come 14:05 o, al secondo, 14:05:30.',
  'calendar.notTime': 'Inserisci un orario come 14:05.',
  'calendar.previous': 'Mese precedente',
  'calendar.next': 'Mese successivo',

  'chart.ownBoat': 'La mia posizione',
  'chart.lastKnown': 'Ultima posizione nota',
  'chart.follow': 'Segui la mia posizione',
  'chart.zoomIn': 'Ingrandisci',
  'chart.zoomOut': 'Riduci',
  'chart.start': 'Partenza',
  'chart.noDepths': 'Qui niente fondali né boe',
  'chart.depths': 'Profondità in metri. Scogli e relitti non sono indicati.',

  'chartAreas.title': 'Carte offline',
  'chartAreas.picker': 'Area da salvare',
  'chartAreas.save': 'Salva quest’area',
  'chartAreas.extent': '{width} × {height}',
  'chartAreas.hint': '{extent}, fino alla scala portuale.',
  'chartAreas.tooLarge':
    'Quest’area è troppo grande. Ingrandisci per salvarla.',
  'chartAreas.offline': 'Per salvare un’area serve una connessione.',
  'chartAreas.none':
    'Nessuna area salvata. Sposta la carta dove navighi e salvala prima di mollare gli ormeggi.',
  'chartAreas.position':
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  'chartAreas.kilobytes': '{size} kB',
  'chartAreas.megabytes': '{size} MB',
  'chartAreas.saved': '{extent} · {size} · salvata: {date}',
  'chartAreas.saving': 'Salvataggio: {progress, number, percent} · {size}',
  'chartAreas.stalled':
    'Fermo a {progress, number, percent}. Controlla la connessione e lo spazio libero.',
  'chartAreas.delete': 'Elimina {name}',
  'chartAreas.deleteTitle': 'Eliminare quest’area?',
  'chartAreas.deleteMessage': 'Servirà una connessione per salvarla di nuovo.',

  'checklist.title': 'Checklist',
  'checklist.of': 'Checklist di {name}',
  'checklist.empty':
    'Aggiungi cosa controllare o portare. Tutti a bordo vedono questa lista.',
  'checklist.refused':
    'Solo l’armatore e l’equipaggio possono aprire la checklist della barca.',
  'checklist.newItem': 'Nuova voce',
  'checklist.add': 'Aggiungi',
  'checklist.tickedBy': 'Spuntata da {name}',
  'checklist.delete': 'Elimina {item}',
  'checklist.delete.title': 'Eliminare questa voce per tutti a bordo?',

  'club.title': 'Circolo',
  'club.calendar': 'Calendario',
  'club.upcoming': 'Prossimi',
  'club.past': 'Passati',
  'club.none.upcoming': 'Nessun evento in programma.',
  'club.none.past': 'Non si è ancora disputato nessun evento.',
  'club.show.upcoming': 'Vedi i prossimi eventi',
  'club.show.past': 'Vedi gli eventi passati',
  'club.createEvent': 'Crea evento',
  'club.admins': 'Amministratori',
  'club.noAdmins':
    'Questo circolo non ha amministratori. Chi gestisce il server può nominarne uno.',
  'club.addAdmin': 'Aggiungi amministratore',
  'club.makeAdmin': 'Nomina',
  'club.removeAdmin': 'Rimuovi {name}',
  'club.removeAdmin.title': 'Rimuovere {name} dagli amministratori?',
  'club.removeAdmin.confirm': 'Rimuovi',

  'clubs.search': 'Cerca circoli',
  'clubs.myEvents': 'I miei prossimi eventi',
  'clubs.clubs': 'Circoli',
  'clubs.none': 'Qui non ci sono ancora circoli.',
  'clubs.noMatch': 'Nessun circolo corrisponde a «{name}».',
  'clubs.create': 'Crea un circolo',
  'clubs.name': 'Nome del circolo',
  'clubs.nameHint': 'Lo amministrerai tu e potrai aggiungere altre persone.',
  'clubs.youAreAdmin': 'Amministri questo circolo',

  'common.back': 'Indietro',
  'common.cancel': 'Annulla',
  'common.close': 'Chiudi',
  'common.delete': 'Elimina',
  'common.edit': 'Modifica',
  'common.loading': 'Caricamento',
  'common.ok': 'OK',
  'common.retry': 'Riprova',
  'common.save': 'Salva',

  'compose.title.new': 'Nuovo post',
  'compose.title.edit': 'Modifica post',
  'compose.submit': 'Pubblica',
  'compose.type': 'Tipo di post',
  'compose.text': 'Testo',
  'compose.text.placeholder': 'Com’è andata in acqua?',
  'compose.empty': 'Scrivi qualcosa, oppure aggiungi una foto o un’uscita.',
  'compose.photos': 'Foto',
  'compose.photos.hint': 'Fino a {max}. I dati di posizione vengono rimossi.',
  'compose.photos.leftOut':
    'Un post contiene {max} foto, quindi {count, plural, one {l’ultima è rimasta} other {le ultime # sono rimaste}} fuori.',
  'compose.photos.add': 'Aggiungi foto',
  'compose.photos.remove': 'Rimuovi foto {number}',
  'compose.sail': 'Uscita',
  'compose.sail.none': 'Nessuna uscita',
  'compose.audience.private':
    'Questa uscita è privata, quindi nessun altro vedrà il post. Puoi cambiarlo qui.',
  'compose.audience.onlyYou':
    'Solo tu puoi vedere questo post. Puoi condividerlo qui.',
  'compose.audience.public':
    'Ogni velista che ha effettuato l’accesso può vedere questo post.',
  'compose.audience.followers': 'Solo chi ti segue può vedere questo post.',
  'compose.rules':
    'Pubblicando, ti impegni a evitare offese, spam e contenuti espliciti. I post possono essere segnalati e rimossi.',

  'control.about.scheduled':
    'Avvia la diretta prima del segnale di avviso, così le barche possono collegarsi.',
  'control.about.live':
    'Le barche accettate possono inviare la posizione, e chiunque abbia effettuato l’accesso può guardare.',
  'control.about.finished':
    'Le barche non trasmettono più. Pubblica i risultati quando sono pronti.',
  'control.about.official':
    'I risultati sono ufficiali. Si possono ancora correggere.',
  'control.setLive': 'Avvia la diretta',
  'control.finish': 'Concludi la regata',
  'control.finish.title': 'Concludere la regata?',
  'control.finish.message':
    'Tutti i telefoni smettono di trasmettere, anche sulle barche ancora in regata.',
  'control.reopen': 'Riavvia la diretta',
  'control.gun': 'Via',
  'control.newGun': 'Imposta un nuovo via',
  'control.newGunHint': 'Dopo un differimento o un richiamo generale',
  'control.gunTime': 'Ora del via',
  'control.fromNow': 'Dal momento in cui tocchi',
  'control.inMinutes': '{minutes, plural, =0 {Ora} other {+#\u00a0min}}',
  'control.move': 'Sposta una boa',
  'control.moveHint': 'Vale da quel momento',
  'control.correct': 'Correggi il percorso',
  'control.correctHint': 'Era inserito male: vale per tutta la regata',
  'control.shorten': 'Riduci il percorso',
  'control.shortenAt': 'Arrivo alla boa {number}',
  'control.fullCourse': 'Percorso completo',

  'course.start': 'Linea di partenza',
  'course.finish': 'Linea di arrivo',
  'course.finishAtStart': 'Se manca, si arriva sulla linea di partenza.',
  'course.mark': 'Boa {number}',
  'course.gate': 'Cancello {number}',
  'course.pin': 'Pin',
  'course.boat': 'Comitato',
  'course.buoy': 'Boa',
  'course.firstBuoy': 'Boa A',
  'course.secondBuoy': 'Boa B',
  'course.hint': '{part}, {buoy}: tocca la carta per fissarne la posizione.',
  'course.pickHint': 'Scegli una boa qui sotto per spostarla.',
  'course.incomplete':
    'Posiziona tutte le boe, con almeno {length} tra gli estremi di ogni linea o cancello.',
  'course.here': 'Alla mia posizione',
  'course.noFix': 'Non c’è ancora una posizione GPS. Riprova tra poco.',
  'course.addMark': 'Aggiungi boa',
  'course.addGate': 'Aggiungi cancello',
  'course.roundAgain': 'Gira di nuovo',
  'course.roundWhich': 'Quale boa si gira di nuovo?',
  'course.remove': 'Rimuovi {part}',
  'course.earlier': 'Gira prima {part}',

  'deleteAccount.title': 'Elimina account',
  'deleteAccount.goes':
    'L’account {account} viene eliminato subito dal server e da questo telefono, con uscite, post, foto, barche, follower e seguiti. Anche le uscite non ancora caricate. Non si può annullare.',
  'deleteAccount.stays':
    'Gli altri velisti conservano le loro uscite sulle tue barche. I risultati ufficiali restano, senza il tuo nome.',
  'deleteAccount.exportFirst': 'Prima esporta i miei dati',
  'deleteAccount.word': 'Scrivi {word} per confermare',
  'deleteAccount.word.wrong': 'Scrivi {word}, in maiuscolo.',
  'deleteAccount.done': 'Il tuo account è stato eliminato.',

  'disclaimer.tagline': 'Registra un’uscita.\nImpara da ogni virata.',
  'disclaimer.accept': 'Ho capito',

  'editEvent.name': 'Nome dell’evento',
  'editEvent.gun': 'Ora di partenza',
  'editEvent.setCourse': 'Imposta il percorso',
  'editEvent.courseSummary':
    '{hasLine, select, true {Linea di partenza} other {Nessuna linea di partenza}}, {marks, plural, =0 {nessuna boa} one {# boa} other {# boe}}',

  'editResults.prefilled':
    'Compilato dalla classifica in tempo reale, senza compensi. Confronta ogni barca con l’ordine di arrivo.',
  'editResults.noBoats': 'Nessuna barca è stata accettata a questo evento.',
  'editResults.place': 'Posto',
  'editResults.tie': 'A pari merito con la barca precedente',
  'editResults.elapsed': 'Tempo reale',
  'editResults.notElapsed': 'Inserisci un tempo come 42:10 o 1:02:10.',
  'editResults.code': 'Sigla',
  'editResults.noCode': 'Nessuna',
  'editResults.untracked': 'Non tracciata',
  'editResults.notSeenFinishing': 'Arrivo non rilevato',
  'editResults.publish': 'Pubblica',
  'editResults.checkTimes':
    'Alcuni tempi non sono leggibili. Sono indicati sopra.',

  'editSail.title': 'Modifica uscita',
  'editSail.name': 'Titolo',
  'editSail.remove': 'Rimuovi {name}',
  'editSail.wind': 'Vento',
  'editSail.wind.dial': 'Maniglia della rosa dei venti',
  'editSail.wind.from': 'Vento da (°)',
  'editSail.wind.estimated':
    'La traccia suggerisce circa {direction}. Trascina la freccia per correggere.',
  'editSail.wind.measured':
    'Gli strumenti indicano {direction}. Trascina la freccia se sbagliavano.',
  'editSail.wind.unknown':
    'Dalla traccia non si capisce. Trascina la freccia verso la provenienza del vento.',
  'editSail.wind.entered': 'Il tuo vento vale per tutta l’uscita.',
  'editSail.wind.speed': 'Velocità del vento ({unit})',
  'editSail.wind.clear': 'Cancella il vento',
  'editSail.track': 'Traccia',
  'editSail.trim': 'Taglia inizio e fine',
  'editSail.trim.hint':
    'La registrazione resta intera e solo tu vedi il resto.',
  'editSail.trim.cutsStart': 'La partenza delle {time} resta fuori.',
  'editSail.trim.keepStart': 'Tienila',
  'editSail.trimmed': 'Tagliata',
  'editSail.motoring': 'A motore o al traino',
  'editSail.motoring.add': 'Segna motore o traino',
  'editSail.motoring.hint':
    'Non conta per lati, vento, medie e velocità massima.',
  'editSail.starts': 'Partenze',
  'editSail.start.add': 'Aggiungi partenza',
  'editSail.start.hint':
    'Imposta la linea e il via per vedere com’è andata la partenza.',

  'editRaces.title': 'Regate',
  'editRaces.row': 'Correggi le regate',
  'editRaces.hint':
    'Sposta un via, una boa o un arrivo, oppure aggiungi una regata.',
  'editRaces.needsWind':
    'Le regate si leggono rispetto al vento. Indica prima da dove veniva.',
  'editRaces.setWind': 'Indica il vento',
  'editRaces.none': 'In questa uscita non è stata trovata nessuna regata.',
  'editRaces.add': 'Aggiungi regata',
  'editRaces.moment': 'Momento da spostare',
  'editRaces.addMark': 'Aggiungi boa',
  'editRaces.removeMark': 'Rimuovi la boa',
  'editRaces.findMarks': 'Trova le boe',
  'editRaces.noMarks': 'La traccia non mostra un percorso da questo via.',
  'editRaces.notARace': 'Non è una regata',
  'editRaces.dropped': 'Non è una regata ({time})',
  'editRaces.droppedText':
    'Il periodo tra {from} e {to} non conta come regata.',
  'editRaces.undo': 'Annulla le modifiche',
  'editStart.title': 'Linea e via',
  'editStart.end': 'Estremo della linea',
  'editStart.pin': 'Pin',
  'editStart.boat': 'Comitato',
  'editStart.hint.pin':
    'Imposta il via. Se conosci la linea, tocca la carta dov’era il pin.',
  'editStart.hint.boat': 'Tocca la carta dov’era la barca comitato.',
  'editStart.gun': 'Via',
  'editStart.taken':
    'Qui c’è già una partenza. Sposta il via alla regata successiva.',

  'error.image_not_saved':
    'L’immagine non è stata salvata. Controlla che Sailtrack possa aggiungere foto e che ci sia spazio sul telefono.',
  'error.unknown': 'Qualcosa è andato storto. Riprova.',
  'error.unreachable':
    'Il server non è raggiungibile. Controlla la connessione e riprova.',
  'error.unconfirmed':
    'La risposta non viene da un server Sailtrack. Se è un Wi-Fi pubblico, prima accedi alla rete.',
  'error.disk_full':
    'La memoria di questo telefono è piena. Libera spazio e riprova.',
  'error.newer_data':
    'Questo telefono contiene dati di una versione più recente di Sailtrack. Aggiorna l’app per aprirli. Non è andato perso nulla.',
  'error.file_missing': 'Il file non è più su questo telefono.',
  'error.empty_track': 'Le posizioni sono troppo poche per creare un’uscita.',
  'error.invalid_request':
    'Il server non ha accettato i dati. Controlla ciò che hai inserito.',
  'error.invalid_track': 'Il server non ha accettato questa traccia.',
  'error.invalid_reset_token':
    'Questo link è scaduto o è già stato usato. Richiedine uno nuovo.',
  'error.not_an_image': 'Il file non è una foto che Sailtrack possa leggere.',
  'error.unknown_photo': 'La foto non è arrivata al server. Riprova.',
  'error.provider_not_set_up':
    'Questo server non è configurato per quel tipo di accesso.',
  'error.mail_not_set_up':
    'Questo server non può inviare email. Chiedi a chi lo gestisce di reimpostare la tua password.',
  'error.unauthorized': 'Accedi per continuare.',
  'error.account_deleted': 'Questo account è stato eliminato.',
  'error.bad_credentials': 'Email o password errata.',
  'error.bad_provider_token': 'Impossibile verificare l’accesso. Riprova.',
  'error.provider_unreachable':
    'Il servizio di accesso non è raggiungibile. Riprova più tardi.',
  'error.forbidden': 'Non hai il permesso di farlo.',
  'error.not_found':
    'Non è disponibile. Potrebbe essere stato eliminato o reso privato.',
  'error.deleted': 'È stato eliminato.',
  'error.email_taken': 'Esiste già un account con questa email.',
  'error.limit_reached': 'Hai raggiunto il limite. Prima rimuovine uno.',
  'error.no_room_to_hide':
    'Impossibile nascondere questo luogo: non c’è posto per un’altra zona privata. Rimuovine una nelle Impostazioni o lascia privata l’uscita.',
  'error.last_admin':
    'Un circolo deve avere almeno un amministratore. Prima aggiungine un altro.',
  'error.registration_closed':
    'Questa regata è conclusa e le iscrizioni non si possono più cambiare.',
  'error.boat_not_accepted':
    'Una barca di questo elenco non è più accettata all’evento.',
  'error.no_results': 'Pubblica i risultati per renderli ufficiali.',
  'error.comments_off': 'I commenti a questo post sono disattivati.',
  'error.too_large': 'È troppo grande per il server.',
  'error.too_many_points': 'Questa traccia è troppo lunga per una sola uscita.',
  'error.rate_limited': 'Troppi tentativi. Attendi qualche minuto e riprova.',
  'error.busy': 'Il server è occupato. Riprova tra poco.',
  'error.storage_full':
    'Lo spazio del server è esaurito. Avvisa chi lo gestisce.',

  'event.noCourse': 'Il percorso non è ancora stato impostato.',
  'event.shortened': 'Ridotto alla boa {number}',
  'event.live': 'Regata in diretta',
  'event.replay': 'Replay',
  'event.results': 'Risultati',
  'event.link': 'Guarda nel browser',
  'event.shareLink': 'Condividi il link',
  'event.myBoats': 'La mia iscrizione',
  'event.register': 'Iscriviti',
  'event.registerAnother': 'Iscrivi un’altra barca',
  'event.whichBoat': 'Quale barca?',
  'event.noBoats':
    'Prima aggiungi una barca nel Profilo, o chiedi all’armatore di aggiungerti all’equipaggio.',
  'event.noBoatLeft': 'Tutte le tue barche sono già iscritte.',
  'event.openProfile': 'Apri Profilo',
  'event.withdraw': 'Ritira',
  'event.withdraw.title': 'Annullare l’iscrizione di {boat}?',
  'event.withdraw.message':
    'Potrai iscriverla di nuovo, e il circolo dovrà riaccettarla.',
  'event.removeTrack': 'Rimuovi la mia traccia',
  'event.removeTrack.title': 'Rimuovere la tua traccia dal replay?',
  'event.removeTrack.message':
    'Nessuno vedrà dove ha navigato {boat}. Il posto in classifica e la tua uscita salvata restano. Non si può annullare.',
  'event.removeTrack.confirm': 'Rimuovi',
  'event.removeTrack.done': 'La tua traccia non è più nel replay.',
  'event.officer': 'Comitato di regata',
  'event.control': 'Gestione regata',
  'event.registrations': 'Iscrizioni',
  'event.edit': 'Modifica evento',
  'event.publish': 'Pubblica risultati',
  'event.correct': 'Correggi risultati',
  'event.cancel': 'Annulla evento',
  'event.cancel.title': 'Annullare questo evento?',
  'event.cancel.message': 'Sparisce dal calendario, con tutte le iscrizioni.',
  'event.cancel.keep': 'Mantienilo',

  'export.section': 'I tuoi dati',
  'export.title': 'Esporta dati',
  'export.about':
    'Un file zip con un GPX per ogni uscita, le tue foto e tutto il resto del tuo account, in JSON. Include le uscite non ancora caricate.',
  'export.aboutGuest':
    'Un file zip con un GPX per ogni uscita su questo telefono, più la sua analisi e le tue impostazioni in JSON.',
  'export.whole':
    'Le tracce sono intere, zona privata compresa. Fai attenzione a chi riceve il file.',
  'export.start': 'Esporta',
  'export.preparing': 'Preparazione…',
  'export.progress': 'Fatto: {done, number} su {count, number}',
  'export.packing': 'Creazione dello zip…',
  'export.ready': 'L’esportazione è pronta.',
  'export.missing':
    'Impossibile trovare {count, plural, one {# uscita o foto} other {# uscite o foto}}. Lo zip elenca ciò che manca in missing.txt.',
  'export.share': 'Salva o condividi',

  'feed.title': 'Feed',
  'feed.compose': 'Nuovo post',
  'feed.search': 'Trova velisti',
  'feed.empty': 'Segui altri velisti per vedere le loro uscite',
  'feed.quiet': 'I velisti che segui non hanno ancora pubblicato nulla',
  'feed.suggestions': 'Velisti che potresti conoscere',
  'feed.together':
    '{count, plural, one {# velista} other {# velisti}} nelle stesse acque',
  'feed.compare': 'Confronta',
  'feed.requests.one': '{name} chiede di seguirti.',
  'feed.requests.several': '{name} e altri chiedono di seguirti.',
  'feed.requests.open': 'Rispondi',

  'gains.noPositions': '{name} non ha posizioni e resta fuori.',
  'gains.otherTime': '{name} non ha navigato insieme agli altri e resta fuori.',
  'gains.otherWater': '{name} ha navigato in altre acque e resta fuori.',
  'gains.neverTogether':
    'Queste barche erano nelle stesse acque, ma non nello stesso momento, quindi non c’è nulla da confrontare.',
  'gains.neverNear':
    'Queste barche non hanno navigato nelle stesse acque, quindi non c’è nulla da confrontare.',
  'gains.clockOut':
    'L’orologio di {name} sembra {ahead, select, true {avanti} other {indietro}} di {hours} h rispetto agli altri, quindi i suoi orari sono stati allineati.',
  'gains.noWind':
    'Senza una bolina che riveli il vento, queste tracce non mostrano regate né velocità da confrontare.',
  'gains.twoWinds':
    'Due venti sono compatibili con queste tracce, quindi per ora non si confronta nulla.',
  'gains.noRace':
    'Non è stata trovata nessuna regata corsa insieme da queste barche.',
  'gains.gained': '{name} ha guadagnato {seconds} s {where}: {parts}.',
  'gains.gainedBut':
    '{name} ha guadagnato {seconds} s {where}: {parts}, ma ha perso {against}.',
  'gains.gainedOnFleet':
    '{name} ha {won, select, true {guadagnato {seconds} s sul} other {perso {seconds} s dal}} centro della flotta {where}: {parts}.',
  'gains.gainedOnFleetBut':
    '{name} ha {won, select, true {guadagnato {seconds} s sul} other {perso {seconds} s dal}} centro della flotta {where}: {parts}, ma ha {won, select, true {perso} other {guadagnato}} {against}.',
  'gains.level': 'Nessuna differenza {where}.',
  'gains.unfinished':
    'La traccia di {name} lascia il percorso dopo la boa {mark}, quindi il confronto finisce lì.',
  'gains.lastLegInDoubt':
    'Queste tracce non mostrano un arrivo, quindi l’ultimo lato potrebbe essere il rientro e non viene contato.',
  'gains.on.beat':
    '{number, plural, =0 {nella bolina} =1 {nella prima bolina} =2 {nella seconda bolina} =3 {nella terza bolina} other {nella #ª bolina}}',
  'gains.on.reach':
    '{number, plural, =0 {nel traverso} =1 {nel primo traverso} =2 {nel secondo traverso} =3 {nel terzo traverso} other {nel #º traverso}}',
  'gains.on.run':
    '{number, plural, =0 {nella poppa} =1 {nella prima poppa} =2 {nella seconda poppa} =3 {nella terza poppa} other {nella #ª poppa}}',
  'gains.on.race': 'in tutta la regata',
  'gains.by.speed': '{seconds} s in velocità',
  'gains.by.manoeuvres':
    '{seconds} s nelle {kind, select, beat {virate} run {strambate} other {manovre}}',
  'gains.by.route':
    '{seconds} s facendo {won, select, true {meno} other {più}} strada',
  'gains.by.wholeRoute': '{seconds} s nella rotta scelta',
  'gains.by.unknown': 'troppo poche posizioni per dire come',
  'gains.by.start': '{seconds} s in partenza',
  'gains.by.overstanding':
    '{seconds} s {won, select, true {sulla layline} other {andando oltre la layline}}',
  'gains.by.angle':
    '{seconds} s {higher, select, true {orzando} other {poggiando}} di più',
  'gains.by.side':
    '{seconds} s {side, select, left {andando a sinistra} right {andando a destra} other {restando più al centro}}',
  'gains.by.runSide':
    '{seconds} s andando a {side, select, left {sinistra} other {destra}} (guardando sopravvento)',
  'gains.lineUp':
    'Fianco a fianco {pointOfSail, select, upwind {di bolina} reach {al traverso} other {in poppa}} per {durationS}: {parts}.',
  'gains.lineUp.faster': '{name} era più veloce di {byKn}',
  'gains.lineUp.higher': '{name} orzava {degrees}° in più',
  'gains.lineUp.lower': '{name} poggiava {degrees}° in più',
  'gains.lineUp.sameSpeed': 'nessuna chiara differenza di velocità',
  'gains.lineUp.sameHeight': 'nessuna chiara differenza di angolo',
  'gains.noLineUp':
    'Queste due barche non hanno navigato fianco a fianco sulle stesse mure abbastanza a lungo per confrontarne la velocità.',
  'gains.places': 'Posizione su {boats} a ogni boa: {places}.',
  'gains.finishPlace': 'All’arrivo, secondo il GPS: circa {place}º posto.',
  'gains.startFront':
    'In prima fila dopo la partenza, con {sogKn} al via contro {fleetKn} della flotta.',
  'gains.startBehind':
    'Circa {seconds} s dietro la prima fila dopo la partenza, con {sogKn} al via contro {fleetKn} della flotta.',
  'gains.sidePaid':
    'La {side, select, left {sinistra} other {destra}}{kind, select, run { (guardando sopravvento)} other {}} ha pagato {where}, di circa {seconds} s.',
  'finding.distance':
    '{distanceNm} di navigazione, con una velocità massima di {maxSogKn}.',
  'finding.average': 'Media di {sogKn} a vela.',
  'finding.tooShort': 'Questa traccia è troppo breve per essere analizzata.',
  'finding.sparse':
    'Con una sola posizione ogni {minutes, plural, one {minuto} other {# minuti}} circa, i lati brevi e le loro virate possono sfuggire, e la distanza è sottostimata.',
  'finding.atRest':
    'La barca si è mossa appena, quindi non c’è nulla da analizzare.',
  'finding.motored':
    'Segnato a motore o al traino, ed escluso da virate, lati e velocità massima: {durationS}.',
  'finding.allMotored':
    'È tutto segnato a motore o al traino, quindi non ci sono virate né lati.',
  'finding.noBeat':
    'Senza una bolina da cui ricavare il vento, questa traccia non mostra virate, lati né VMG.',
  'finding.twoWinds':
    'Due venti sono compatibili con questa traccia, quindi virate, lati e VMG non sono mostrati.',
  'finding.noTacks': 'Nessuna virata.',
  'finding.tacks': '{count, plural, one {# virata} other {# virate}}.',
  'finding.tacksCost':
    '{count, plural, one {# virata} other {# virate}}, con una perdita di {cheap, select, true {meno di} other {circa}} {lossM}{count, plural, =1 {} other { ciascuna in media}}.',
  'finding.tacksSomeCost':
    '{count, plural, one {# virata} other {# virate}}. Le {measured} misurabili sono costate in media {cheap, select, true {meno di} other {circa}} {lossM} ciascuna.',
  'finding.worstTack': 'La peggiore, alle {turnAt}, è costata {lossM}.',
  'finding.slowTack':
    'Una non misurabile, alle {turnAt}, ha richiesto {recoveryS} per riprendere velocità.',
  'finding.quickTacks':
    '{count, plural, one {# virata rapida, troppo vicina a un’altra per misurarla} other {# virate rapide, troppo ravvicinate per misurarle}}.',
  'finding.fasterSide':
    'Di bolina, le mure a {side, select, port {sinistra} other {dritta}} sono state più veloci in {wins} coppie di bordi vicini su {pairs}, con {fastKn} di media contro {slowKn}. Una corrente al traverso farebbe lo stesso.',
  'finding.unevenSides':
    'Di bolina, la velocità media è più alta con mure a {side, select, port {sinistra} other {dritta}}, ma il vento o la corrente potrebbero spiegarlo.',
  'finding.evenSides':
    'Di bolina, c’è poca differenza di velocità tra le due mure.',
  'finding.startLate':
    '{seconds} s di ritardo in partenza: {distanceM} dietro la linea al via, a {sogKn}.',
  'finding.startOnTime':
    'Sulla linea al via, per quanto può dire il GPS, a {sogKn}.',
  'finding.startOver': 'Circa {distanceM} oltre la linea al via.',
  'finding.startBehind': 'A {distanceM} dalla linea al via.',
  'finding.race.late':
    'Partenza con {seconds} s di ritardo: al via mancavano {distanceM} alla linea.',
  'finding.race.wentBack':
    '{distanceM} oltre la linea al via. Rientrare è costato circa {seconds} s.',
  'finding.race.slowStart':
    'Partenza lenta: {sogKn} al via, contro {fullKn} a barca lanciata. Circa {seconds} s.',
  'finding.race.behindFleet':
    'Circa {seconds} s dietro la prima fila in partenza.',
  'finding.race.wrongEnd':
    'La linea era favorita in {end, select, pin {pin} other {comitato}}. Partire lontano è costato {gaveAwayM}, circa {seconds} s.',
  'finding.race.overstood':
    'Layline superata di {distanceM} nella bolina {nth}: circa {seconds} s.',
  'finding.race.wrongSide':
    'Nella bolina {nth} la barca era a {side, select, left {sinistra} other {destra}} quando il suo vento è girato di circa {degrees}° a {side, select, left {destra} other {sinistra}}. Se è girato così su tutto il campo, una barca al centro ha guadagnato circa {seconds} s.',
  'finding.race.otherSidePaid':
    'La {side, select, left {sinistra} other {destra}} ha pagato {leg, select, beat {nella bolina} run {nella poppa} other {nel traverso}} {nth}. Non andarci è costato circa {seconds} s.',
  'finding.race.slowTacks':
    'Virate lente: {count} hanno perso in media {each} s. Scendere a {good} s farebbe guadagnare circa {seconds} s.',
  'finding.race.slowGybes':
    'Strambate lente: {count} hanno perso in media {each} s. Scendere a {good} s farebbe guadagnare circa {seconds} s.',
  'finding.race.badTack':
    'Una virata lenta, alle {turnAt}, è costata circa {seconds} s più del solito.',
  'finding.race.badGybe':
    'Una strambata lenta, alle {turnAt}, è costata circa {seconds} s più del solito.',
  'finding.race.slowRounding':
    'Un giro lento della boa {mark}, scendendo a {minKn}, è costato circa {seconds} s.',
  'finding.race.penalty':
    '{turns, plural, =1 {Un giro di penalità} other {# giri di penalità}} {leg, select, beat {nella bolina} run {nella poppa} other {nel traverso}} {nth}: circa {seconds} s.',
  'finding.race.capsize':
    'Quella che sembra una scuffia {leg, select, beat {nella bolina} run {nella poppa} other {nel traverso}} {nth} è costata circa {seconds} s.',
  'finding.race.stop':
    'Una fermata {leg, select, beat {nella bolina} run {nella poppa} other {nel traverso}} {nth}, da {usualKn} a {minKn}, è costata circa {seconds} s.',
  'finding.race.noCosts':
    'Questa traccia non mostra errori costosi.{startSeen, select, true {} other { La partenza non è valutata: servono il segnale e la linea, oppure la flotta.}}',
  'finding.race.unjudged':
    'La traccia non mostra un arrivo. L’ultimo lato potrebbe essere il rientro, quindi non viene valutato.',
  'finding.race.rightSide':
    'Nella bolina {nth} la barca era a {side, select, left {sinistra} other {destra}} quando il suo vento è girato di circa {degrees}° da quel lato. Se è girato così su tutto il campo, ha guadagnato circa {seconds} s su una barca al centro.',
  'finding.race.sidePaid':
    'A {side, select, left {sinistra} other {destra}} {leg, select, beat {nella bolina} run {nella poppa} other {nel traverso}} {nth}, il lato che ha pagato circa {seconds} s.',
  'finding.race.goodStart':
    'Buona partenza: sulla linea entro {seconds} s dal via, a {sogKn}.',
  'finding.race.frontRow': 'Buona partenza, in prima fila.',
  'finding.race.goodTacks':
    'Buone virate, perdendo {cheap, select, true {meno di} other {circa}} {seconds} s ciascuna.',
  'finding.race.goodGybes':
    'Buone strambate, perdendo {cheap, select, true {meno di} other {circa}} {seconds} s ciascuna.',
  'finding.race.goodRoundings':
    'Giri di boa puliti: la barca ha sempre mantenuto la velocità.',
  'finding.race.goodLaylines': 'Buone layline: nessuna è stata superata.',
  'finding.race.fastestLeg':
    'Il lato più veloce: {leg, select, beat {bolina} run {poppa} other {traverso}} {nth}, a una media di {sogKn}.',
  'finding.race.places':
    'Su {boats} barche tracciate, {first}º posto alla prima boa e {last}º all’arrivo.',
  'finding.practise.start':
    'Tempo e distanza: scegliere una boa e raggiungerla a piena velocità allo scadere di un conto alla rovescia.',
  'finding.practise.lineBias':
    'Leggere la linea: mettersi prua al vento su di essa e vedere verso quale estremità punta la prua.',
  'finding.practise.layline':
    'Layline: prenderle tardi, vicino alla boa, dove è facile valutarle.',
  'finding.practise.side':
    'Scegliere il lato: seguire il vento prima della partenza e, nel dubbio, restare vicino al centro.',
  'finding.practise.tacks':
    'Virate: dieci di fila, tornando a piena velocità prima della successiva.',
  'finding.practise.gybes':
    'Strambate: dieci di fila, con le vele sempre piene.',
  'finding.practise.rounding':
    'Giri di boa: prepararsi presto, entrare larghi e uscire stretti.',
  'finding.practise.penalty':
    'Evitare le infrazioni: anticipare incroci e boe, e provare giri rapidi.',
  'finding.practise.capsize':
    'Tenere la barca piatta in raffica e in manovra, e raddrizzarla in fretta.',
  'finding.practise.stop':
    'Ripartire: poggiare, lascare e prendere velocità prima di orzare.',
  'finding.practise.speed': 'La velocità accanto a un’altra barca.',
  'finding.race.stayedOver':
    'Circa {distanceM} oltre la linea al via, e la traccia non mostra alcun rientro.',
  'finding.wind.entered': 'Vento da {fromDeg}, come inserito.',
  'finding.wind.instruments':
    'Vento da {fromDeg} in media, secondo gli strumenti.',
  'finding.wind.fleet':
    'Vento da circa {fromDeg}, stimato dalle tracce della flotta.',
  'finding.wind.track': 'Vento da circa {fromDeg}, stimato dalla traccia.',
  'finding.windTrend':
    'È ruotato di circa {degrees}° a {direction, select, left {sinistra} other {destra}}, da {firstDeg} a {lastDeg}, {oscillated, select, true {oscillando} other {senza oscillazioni chiare}}.',
  'finding.windWandered':
    'È variato tra circa {leftDeg} e {rightDeg}{oscillated, select, true {, oscillando} other {}}.',
  'finding.windHeld':
    '{oscillated, select, true {Ha oscillato, senza una tendenza chiara.} other {Nessuna tendenza né oscillazione chiara.}}',
  'finding.windShifted':
    'Ha girato di circa {degrees}° a {direction, select, left {sinistra} other {destra}} verso le {shiftAt} ed è rimasto così per il resto di quella bolina.',
  'finding.windVariable':
    'È stato molto variabile, quindi un solo valore dice poco.',
  'finding.shift':
    'Il singolo salto più netto è arrivato alle {shiftAt}: circa {degrees}° a {direction, select, left {sinistra} other {destra}}, {effect, select, lift {un buono} other {uno scarso}}.',
  'finding.breezeEntered': 'Intensità di {meanWindKn}, come inserita.',
  'finding.breezeMeasured':
    'Intensità media di {meanWindKn}, secondo gli strumenti.',
  'finding.breezeTrend':
    'È {built, select, true {salita} other {calata}} da circa {firstWindKn} a {lastWindKn}.',
  'finding.current':
    'Una corrente di circa {setKn} spingeva verso {towardsDeg}, secondo log e bussola.',
  'finding.gybes': '{count, plural, one {# strambata} other {# strambate}}.',
  'finding.gybesCost':
    '{count, plural, one {# strambata} other {# strambate}}, con una perdita di {cheap, select, true {meno di} other {circa}} {lossM}{count, plural, =1 {} other { ciascuna in media}}.',
  'finding.gybesSomeCost':
    '{count, plural, one {# strambata} other {# strambate}}. Le {measured} misurabili sono costate in media {cheap, select, true {meno di} other {circa}} {lossM} ciascuna.',
  'finding.tackingAngle':
    'Di bolina, {degrees}° tra le due mure in media, risalendo il vento a {vmgKn}.',

  'format.knots': 'kn',
  'format.nauticalMiles': 'NM',
  'format.kilometresPerHour': 'km/h',
  'format.kilometres': 'km',
  'format.milesPerHour': 'mph',
  'format.miles': 'mi',
  'format.metres': '{value} m',
  'format.seconds': '{seconds} s',
  'format.minutes': '{minutes} min',
  'format.hoursMinutes': '{hours} h {minutes} min',
  'format.daysHours': '{days} g {hours} h',
  'format.localTime': '{time}, ora locale',

  'forms.required': 'Compila questo campo.',
  'forms.tooShort':
    'Usa almeno {min, plural, one {# carattere} other {# caratteri}}.',
  'forms.tooLong':
    'Usa al massimo {max, plural, one {# carattere} other {# caratteri}}.',
  'forms.notEmail': 'Inserisci un indirizzo email valido.',
  'forms.notNumber': 'Inserisci un numero.',
  'forms.tooSmall': 'Inserisci almeno {min, number}.',
  'forms.tooLarge': 'Inserisci al massimo {max, number}.',
  'forms.discard.title': 'Scartare le modifiche?',
  'forms.discard.confirm': 'Scarta',
  'forms.discard.cancel': 'Continua a modificare',

  'gps.recordingTitle': 'Registrazione dell’uscita',
  'gps.recordingText': 'La registrazione continua a schermo bloccato.',
  'gps.watchingTitle': 'Posizione in uso',
  'gps.watchingText': 'Non viene registrato nulla.',

  'hud.cog': 'COG',
  'hud.sog': 'SOG',
  'hud.trip': 'Distanza',

  'live.chart': 'La flotta',
  'live.reconnecting': 'Connessione persa. Riconnessione…',
  'live.none.scheduled':
    'La regata non è ancora in diretta. Le barche appariranno qui da sole.',
  'live.none.live':
    'Nessuna barca si è ancora collegata. Appariranno qui da sole.',
  'live.none.finished': 'Nessuna barca è stata tracciata in questa regata.',
  'live.toGun': 'Via tra {time}',
  'live.silentBoat': '{sailNumber}, nessun segnale',

  'company.compare': 'Confronta',
  'company.comparing':
    'Confronto di {count, plural, one {# barca} other {# barche}}',
  'company.myBoat': 'La mia barca',
  'company.one': 'Anche {first} ha navigato qui',
  'company.two': 'Anche {first} e {second} hanno navigato qui',
  'company.more':
    'Anche {first}, {second} e {count, plural, one {un’altra barca} other {altre # barche}} hanno navigato qui',

  'compare.none': 'Non ci sono tracce da confrontare.',
  'compare.alone': 'Non c’è un’altra barca con cui fare il confronto.',
  'compare.loading': 'Apertura delle tracce',
  'compare.unreached':
    '{count, plural, one {# traccia non si è aperta ed è esclusa.} other {# tracce non si sono aperte e sono escluse.}}',
  'compare.withdrawn':
    '{count, plural, one {# traccia non è più disponibile.} other {# tracce non sono più disponibili.}}',
  'compare.boat': 'Barca',
  'compare.rival': 'A confronto con',
  'compare.versus': 'vs',
  'compare.placed': '{place}º su {count}, secondo il GPS',
  'compare.middle': 'Metà flotta',
  'compare.raceTime': 'In regata',
  'compare.toGun': 'Al via',
  'compare.ahead': 'Vantaggio',
  'compare.behind': 'Ritardo',
  'compare.gap': 'Distacco',
  'compare.rate': 'Velocità del replay: {rate}×',
  'compare.inSeconds': 'secondi guadagnati',
  'compare.fleet': 'Flotta',
  'compare.speed': 'Velocità',
  'compare.route': 'Rotta',
  'compare.manoeuvres': 'Manovre',
  'compare.total': 'Totale',
  'compare.legs': 'Lato per lato',
  'compare.inFleet': 'Nella flotta di {count}',
  'compare.sideBySide': 'Fianco a fianco',
  'compare.pickRival':
    'Confronta con una sola barca per vedere chi andava più veloce e chi stringeva di più.',
  'compare.order': 'In acqua',
  'compare.boats': 'Barche',
  'compare.followHint': 'Tocca una barca per seguirla',
  'compare.showBoats': 'Mostra tutte ({count})',
  'compare.offCourse': 'Ha lasciato il percorso',
  'compare.method':
    'La rotta comprende la partenza. Il via, le boe e il costo di una manovra sono ricavati da tutte le barche insieme, quindi possono differire dall’analisi di una barca sola.',

  'otherBoats.title': 'Confronta barche',
  'otherBoats.hint': 'Tracce di altri, da file',
  'otherBoats.empty':
    'Scegli in una volta un file per barca, per vedere chi ha guadagnato e dove. Le barche degli altri restano su questo dispositivo, fuori dalla tua stagione e dal tuo feed.',
  'otherBoats.pick': 'Scegli i file',
  'otherBoats.count': '{count, plural, one {# barca} other {# barche}}',
  'otherBoats.withMine': 'Con la tua uscita',
  'otherBoats.edit': 'Rinomina o elimina barche',
  'otherBoats.name': 'Barca {number}',
  'otherBoats.menu': 'Altre opzioni: {name}',
  'otherBoats.claim': 'Questa è la mia barca',
  'otherBoats.claimed': 'Ora è tra le tue uscite.',
  'otherBoats.deleteAll': 'Elimina queste barche',
  'otherBoats.delete.title':
    '{count, plural, one {Eliminare questa barca?} other {Eliminare queste # barche?}}',
  'otherBoats.delete.message':
    'Le tracce vengono tolte da questo dispositivo. Le tue uscite restano.',

  'location.unasked':
    'Sailtrack ha bisogno della tua posizione per seguire la barca.',
  'location.refused':
    'Sailtrack non ha accesso alla tua posizione e non può seguire la barca. Consentilo nelle Impostazioni.',
  'location.refusedInBrowser':
    'Questo browser blocca la tua posizione e Sailtrack non può seguire la barca. Consentila nelle impostazioni del sito.',
  'location.approximate':
    'La posizione approssimativa non basta a mostrare una virata. Attiva la Posizione esatta nelle Impostazioni.',
  'location.switchedOff':
    'La localizzazione è spenta su questo telefono e Sailtrack non può seguire la barca. Attivala nelle Impostazioni.',
  'location.failed': 'Il GPS non si è avviato.',
  'location.allow': 'Consenti posizione',
  'location.openSettings': 'Apri Impostazioni',

  'map.name': 'Carta',
  'map.unavailableOffline': 'Carta non disponibile offline',
  'map.unavailable': 'Carta non disponibile: il server non risponde',
  'map.scale': 'Scala: {length}',

  'navigation.sail': 'Uscita',
  'navigation.chart': 'Carta',
  'navigation.feed': 'Feed',
  'navigation.clubs': 'Circoli',
  'navigation.profile': 'Profilo',
  'navigation.crashed':
    'Impossibile mostrare questa schermata. Le tue uscite sono al sicuro.',
  'navigation.openElsewhere':
    'Sailtrack è aperto in un’altra scheda di questo browser.',
  'navigation.useHere': 'Usalo qui',

  'notForNavigation.title': 'Non valido per la navigazione',
  'notForNavigation.body':
    'Sailtrack non sostituisce le carte ufficiali né gli strumenti di navigazione. La sua carta può essere errata o non aggiornata, e un telefono può perdere la posizione o scaricarsi. Lo skipper resta responsabile della barca e dell’equipaggio.',

  'photoField.photo': 'Foto',
  'photoField.add': 'Aggiungi foto',
  'photoField.change': 'Cambia foto',
  'photoField.remove': 'Rimuovi foto',

  'photos.covered': 'Tocca per vedere la foto',
  'photos.missing': 'Impossibile caricare la foto',

  'photoViewer.title': 'Foto',
  'photoViewer.previous': 'Foto precedente',
  'photoViewer.next': 'Foto successiva',

  'pickStretch.hint': 'Trascina gli estremi lungo il grafico della velocità.',
  'pickStretch.from': 'Da',
  'pickStretch.to': 'A',

  'posts.type.photo': 'Foto',
  'posts.type.training': 'Allenamento',
  'posts.type.race': 'Regata',
  'posts.justNow': 'adesso',
  'posts.minutesAgo': '{minutes} min fa',
  'posts.hoursAgo': '{hours} h fa',
  'posts.daysAgo': '{days, plural, one {# giorno fa} other {# giorni fa}}',
  'posts.menu': 'Altre opzioni per questo post',
  'posts.menuTitle': 'Post di {name}',
  'posts.photo': 'Foto {number} di {count}',
  'posts.more': 'Leggi tutto',
  'posts.audience.private': 'Solo tu',
  'posts.audience.followers': 'Follower',
  'posts.delete.title': 'Eliminare questo post?',
  'posts.delete.keepsSail': 'L’uscita resta.',
  'posts.cheer': 'Applaudi',
  'posts.cheered': 'Applaudito',
  'posts.cheers': '{count, plural, one {# applauso} other {# applausi}}',
  'posts.comments':
    '{count, plural, =0 {Commenta} one {# commento} other {# commenti}}',
  'posts.comments.turnOff': 'Disattiva i commenti',
  'posts.comments.turnOn': 'Attiva i commenti',
  'comments.title': 'Commenti',
  'comments.empty': 'Ancora nessun commento.',
  'comments.empty.sail':
    'Ancora nessun commento. Per parlare di un momento, apri l’uscita e commenta da lì.',
  'comments.earlier': 'Mostra i commenti precedenti',
  'comments.write': 'Scrivi un commento',
  'comments.send': 'Invia',
  'comments.all': 'Vedi tutti',
  'comments.pin': 'Commenta il momento {time}',
  'comments.pinnedTo': 'Al momento {time}',
  'comments.unpin': 'Togli il momento',
  'comments.show': 'Vedi {time} sulla traccia',
  'comments.menu': 'Commento di {name}',
  'comments.delete': 'Eliminare questo commento?',
  'cheerers.title': 'Applausi',
  'cheerers.empty': 'Ancora nessun applauso.',
  'inbox.title': 'Notifiche',
  'inbox.bell':
    '{count, plural, =0 {Notifiche} other {Notifiche, # da leggere}}',
  'inbox.new': 'Nuove',
  'inbox.earlier': 'Precedenti',
  'inbox.decline': 'Rifiuta',
  'inbox.empty': 'Applausi, commenti e nuovi follower compaiono qui.',
  'inbox.settings': 'Scegli le notifiche',
  'inbox.settings.hint':
    'Ciò che disattivi non arriva né nell’elenco né sul telefono.',
  'inbox.kind.cheer': 'Applausi',
  'inbox.kind.comment': 'Commenti',
  'inbox.kind.follow': 'Nuovi follower',
  'inbox.kind.request': 'Richieste di seguirti',
  'inbox.kind.crew': 'Ingresso in un equipaggio',
  'inbox.kind.entry': 'Iscrizioni accettate o rifiutate',
  'inbox.kind.results': 'Risultati pubblicati',
  'inbox.kind.nearby': 'Chi ha navigato nelle stesse acque',

  'privacy.section': 'Privacy',
  'privacy.zone': 'Zona privata',
  'privacy.zones': 'Zone private',
  'privacy.count': '{count, plural, =0 {Nessuna} one {# zona} other {# zone}}',
  'privacy.home': 'Porto base',
  'privacy.add': 'Aggiungi una zona',
  'privacy.name': 'Nome',
  'privacy.about':
    'Tieni una zona ovunque lasci la barca, fino a {max}. Solo tu vedi questo elenco.',
  'privacy.full': 'Hai già {max} zone. Rimuovine una per aggiungerne un’altra.',
  'privacy.zoomIn': 'Tocca vicino al tuo porto per ingrandirlo.',
  'privacy.unplaced': 'Prima posiziona la zona sulla carta.',
  'privacy.unseen':
    'Controlla sulla carta che il cerchio copra il tuo ormeggio, poi salva di nuovo.',
  'privacy.zone.hint':
    'Nascondono dove tieni la barca in tutto ciò che condividi',
  'privacy.zone.none': 'Nessuna',
  'privacy.approval': 'Approva i nuovi follower',
  'privacy.approval.hint': 'Per seguirti bisogna chiedertelo.',
  'privacy.matching': 'Trova altre barche nelle mie acque',
  'privacy.matching.hint':
    'Chi lo attiva a sua volta vede le tue uscite pubbliche fatte nello stesso luogo e momento delle sue, e tu vedi le sue.',
  'privacy.chart': 'Carta della zona privata',
  'privacy.centre': 'Centro della zona',
  'privacy.pick': 'Tocca la carta sul tuo ormeggio per posizionare la zona.',
  'privacy.fromSail': 'Centra all’inizio dell’ultima uscita',
  'privacy.fromGps': 'Centra dove sono ora',
  'privacy.radius': 'Raggio',
  'privacy.smaller': 'Zona più piccola',
  'privacy.larger': 'Zona più grande',
  'privacy.preview':
    'Tocca per spostare la zona. Solo tu vedi le parti punteggiate.',
  'privacy.explanation':
    'Nessun altro vede le tue tracce dentro la zona, vecchie o nuove. Il taglio cade un po’ fuori dal cerchio e decentrato, così le estremità non indicano il tuo ormeggio.',
  'privacy.moved.title': 'E il punto precedente?',
  'privacy.moved.keep': 'Tienilo nascosto',
  'privacy.moved.keep.hint': 'Diventa una zona a sé.',
  'privacy.moved.show': 'Non nasconderlo più',
  'privacy.moved.name': '{name} (precedente)',
  'privacy.remove': 'Rimuovi la zona',
  'privacy.remove.title': 'Rimuovere la zona «{name}»?',
  'privacy.remove.message':
    'Tutte le uscite che hai condiviso mostreranno esattamente dove sono passate lì.',
  'privacy.remove.confirm': 'Rimuovi',

  'privacyStatus.title': 'Cosa vedono gli altri',
  'privacyStatus.empty':
    'Non c’è nulla in attesa. Il server ha tutte le tue modifiche alla privacy.',
  'privacyStatus.waiting': 'Non ancora in vigore',
  'privacyStatus.change.block': 'Blocca',
  'privacyStatus.change.unblock': 'Sblocca',
  'privacyStatus.change.approve': 'Approva un follower',
  'privacyStatus.change.remove': 'Rimuovi un follower',
  'privacyStatus.change.approval': 'Modifica l’approvazione dei nuovi follower',
  'privacyStatus.change.matching': 'Modifica la ricerca di altre barche',
  'privacyStatus.change.zone': 'Imposta una zona privata',
  'privacyStatus.change.zoneDeletion': 'Rimuovi una zona privata',
  'privacyStatus.change.visibility': 'Cambia chi vede un’uscita',
  'privacyStatus.change.trim': 'Ritaglia un’uscita',
  'privacyStatus.change.sailDeletion': 'Elimina un’uscita',
  'privacyStatus.change.postVisibility': 'Cambia chi vede un post',
  'privacyStatus.change.postDeletion': 'Elimina un post',
  'privacyStatus.held': 'Nascosto dopo un ripristino',
  'privacyStatus.held.body':
    'Il server è tornato a com’era il giorno {backedUpAt}. Ciò che hai nascosto, eliminato o bloccato dopo potrebbe essere tornato. Controlla qui sotto, poi mostra di nuovo il tuo account.',
  'privacyStatus.raceTracks': 'Tracce in regata',
  'privacyStatus.settings': 'Zone private e blocchi',
  'privacyStatus.release': 'Mostra di nuovo il mio account',
  'privacyStatus.release.blocked':
    'Le modifiche qui sotto devono prima arrivare al server.',
  'privacyStatus.release.title': 'Hai controllato tutto?',
  'privacyStatus.release.message':
    'Gli altri vedranno le tue uscite, i post e le tracce in regata come sono impostati ora.',
  'privacyStatus.release.confirm': 'Mostra',

  'profile.edit': 'Modifica profilo',
  'profile.name': 'Nome',
  'profile.name.hint': 'Gli altri velisti vedono il tuo nome e la tua foto.',
  'profile.noBoats': 'Aggiungi la tua barca per avere equipaggio e checklist.',
  'profile.noPosts': 'Condividi una foto, un allenamento o una regata.',
  'profile.post': 'Scrivi un post',

  'push.channel': 'Promemoria e novità',
  'push.eventSoon': 'La partenza è alle {time}.',
  'push.accepted': 'L’iscrizione di {boat} è stata accettata.',
  'push.follower': '{name} ha iniziato a seguirti',
  'push.declined': 'L’iscrizione di {boat} è stata rifiutata.',
  'push.results': 'I risultati sono stati pubblicati.',
  'push.cheer':
    '{others, plural, =0 {{name} ha applaudito il tuo post} one {{name} e # altra persona hanno applaudito il tuo post} other {{name} e altre # persone hanno applaudito il tuo post}}',
  'push.comment': '{name} ha commentato',
  'push.request': '{name} chiede di seguirti',
  'push.crew': '{name} ti ha fatto entrare in un equipaggio',
  'push.nearby': 'Anche {name} ha navigato qui',

  'race.status.scheduled': 'In programma',
  'race.status.live': 'In diretta',
  'race.status.finished': 'Conclusa',
  'race.status.official': 'Ufficiale',
  'race.registration.pending': 'In attesa di conferma',
  'race.registration.accepted': 'Accettata',
  'race.registration.withdrawn': 'Annullata',
  'race.code.DNF': 'Non arrivata',
  'race.code.DNS': 'Non partita',
  'race.code.OCS': 'Partenza anticipata',
  'race.event': 'Evento',
  'race.noEvent': 'Nessun evento',
  'race.course': 'Percorso',
  'race.start': 'Partenza',
  'race.finish': 'Arrivo',
  'race.onTheWater': 'In tempo reale, senza compensi',
  'race.official': 'Risultati ufficiali',
  'race.noSignal': 'Nessun segnale',
  'race.positionPrivate': 'Posizione privata',
  'race.retired': 'Ritirata',
  'race.finished': 'Arrivata',
  'race.toMark': 'Verso la boa {number}',
  'race.toFinish': 'Verso l’arrivo',
  'race.unnumbered': 'Senza numero velico',
  'race.formerEntry': 'Ex concorrente',
  'race.banner.sending': 'Invio della tua posizione a {event}',
  'race.banner.connecting':
    'Connessione a {event}. Le posizioni partono appena c’è campo.',
  'race.banner.boatInUse':
    'Un altro telefono trasmette per questa barca. Questo subentra se l’altro smette.',
  'race.banner.privacyPending':
    'Nulla viene inviato a {event} finché la tua modifica alla privacy non arriva al server.',
  'race.banner.heldBack':
    'Potresti essere vicino a un ormeggio, quindi {event} riceverà la tua posizione quando avrai proseguito.',
  'race.banner.paused':
    'Nulla viene inviato a {event} finché la registrazione è in pausa.',
  'race.berth.hidden':
    'Una nuova zona privata nasconde il punto in cui la barca è stata ferma.',
  'race.berth.show': 'Mostra',
  'race.berth.title': 'Mostrare questo punto?',
  'race.berth.message':
    'La zona viene rimossa. Chiunque abbia effettuato l’accesso vedrà questo punto esatto, in diretta e nel replay.',
  'race.leave': 'Lascia la regata',
  'race.retire': 'Ritirati',
  'race.retire.hint':
    'La barca va in fondo alla classifica. La registrazione continua.',
  'race.stopSending': 'Interrompi solo l’invio',
  'race.stopSending.hint':
    'Può subentrare un altro telefono a bordo. La registrazione continua.',
  'race.retire.untold':
    'L’invio è interrotto, ma il server non è raggiungibile. Comunica il ritiro al comitato di regata.',
  'race.join': 'Partecipa come barca',
  'race.join.which': 'Su quale barca sei?',
  'race.join.title': 'Inviare la tua posizione?',
  'race.join.message':
    'La registrazione parte e la tua posizione viene inviata ogni 5 secondi. Chiunque abbia effettuato l’accesso vedrà la barca, in diretta e nel replay, qualunque sia la visibilità dell’uscita.',
  'race.join.messageInZone':
    'La registrazione parte e la tua posizione viene inviata ogni 5 secondi. Chiunque abbia effettuato l’accesso vedrà la barca, in diretta e nel replay, qualunque sia la visibilità dell’uscita.\n\nParte del percorso è nella tua zona privata. Lì la barca appare come «posizione privata», ma gli altri vedono quando gira una boa o arriva.',
  'race.join.confirm': 'Partecipa',
  'race.join.noLocation':
    'Sailtrack ha bisogno della posizione esatta per partecipare a una regata. Consentila nella scheda Uscita.',
  'race.join.unsaved':
    'Prima salva o scarta l’ultima registrazione, nella scheda Uscita.',
  'race.behind': '{distance} di distacco',

  'record.record': 'Registra',
  'record.promise': 'Funziona a schermo bloccato e senza campo.',
  'record.promiseInBrowser': 'Nel browser, tieni questa scheda in primo piano.',
  'record.why.title': 'Sailtrack ha bisogno della tua posizione',
  'record.why.message':
    'Disegna la tua traccia con il GPS, da Registra a Ferma, anche a schermo bloccato. Un’uscita resta privata finché non la condividi.',
  'record.why.confirm': 'Continua',
  'record.pause': 'Pausa',
  'record.resume': 'Riprendi',
  'record.stop': 'Ferma',
  'record.time': 'Tempo',
  'record.distance': 'Distanza',
  'record.sog': 'Velocità (SOG)',
  'record.cog': 'Rotta (COG)',
  'record.trackSoFar': 'La tua traccia finora',
  'record.waitingForGps':
    'In attesa del GPS. Serve una vista libera del cielo.',
  'record.interrupted':
    'Il telefono ha chiuso Sailtrack durante la registrazione. La traccia fino a quel punto è al sicuro: riprendila, oppure ferma e salva.',
  'record.keptForAccount':
    'Questa registrazione resta sul telefono. Per salvarla, accedi all’account che l’ha iniziata.',
  'record.gps.searching': 'Nessun segnale GPS',
  'record.gps.poor': 'GPS troppo debole',
  'record.gps.accuracy': 'GPS ±{accuracy}',
  'record.mySails': 'Le mie uscite',
  'record.empty':
    'Ancora nessuna uscita. Registrane una, o porta una traccia da un altro dispositivo.',
  'record.trySample': 'Prova un’uscita di esempio',
  'record.sample': 'Esempio simulato',
  'record.import': 'Importa una traccia',
  'import.reading': 'Lettura di {name}: {share, number, percent}',
  'import.analysing': 'Analisi di {name}',
  'import.failed': 'Impossibile importare {name}',
  'import.added':
    '{count, plural, one {# uscita importata.} other {# uscite importate.}}',
  'import.addedAndTrimmed':
    '{count, plural, one {# uscita importata.} other {# uscite importate.}} Un tragitto su strada è stato tagliato; puoi ripristinarlo da Modifica.',
  'import.skipped':
    '{count, plural, one {# file è stato escluso} other {# file sono stati esclusi}}',
  'import.clock.question': 'Quando è iniziata questa uscita, in ora locale?',
  'import.clock.noZone.other':
    'Il file non indica il fuso orario. I suoi orari sono locali.',
  'import.clock.noZone.written': 'I suoi orari sono UTC.',
  'import.clock.rollover.other':
    'Un vecchio GPS può essere indietro di 1024 settimane.',
  'import.clock.rollover.written': 'Come risulta dal file.',
  'import.clock.unset': 'Questo file non ha la data vera',
  'import.clock.unset.why':
    'L’orologio del dispositivo non era regolato. Indica quando è iniziata l’uscita e il resto si adegua.',
  'import.clock.unset.give': 'Indica la data',
  'import.known':
    '{count, plural, one {Hai già questa uscita.} other {Hai già queste # uscite.}}',
  'import.unreadable': 'Non è stato possibile aprirlo.',
  'import.mine.question': 'Qual è la tua barca?',
  'import.mine.none': 'Nessuna',
  'import.mine.hint':
    'Le barche degli altri restano su questo dispositivo, fuori dalla tua stagione e dal tuo feed.',
  'setClock.title': 'Quando è iniziata',
  'setClock.hint':
    'Indica la data e l’ora in cui inizia la traccia, secondo l’ora del luogo dell’uscita. Tutti gli altri orari si spostano di conseguenza.',
  'setClock.time': 'Ora locale',
  'setClock.time.hint': 'Come 14:05 o, al secondo, 14:05:30.',
  'setClock.rollover': 'Un vecchio GPS può essere indietro di 1024 settimane.',
  'setClock.rollover.add': 'Aggiungile',
  'setClock.future': 'Quel momento non è ancora arrivato.',
  'setClock.section': 'Orologio',
  'setClock.row': 'Correggi la data o l’ora',
  'setClock.begins': 'Inizio della traccia: {time}',

  'recording.recording': 'In corso',
  'recording.paused': 'In pausa',
  'recording.stopped': 'Da salvare',
  'recording.strip':
    '{status}. Rotta {course}, velocità {speed}, distanza {distance}.',
  'recording.diskFull':
    'La memoria del telefono è piena. Quanto registrato è al sicuro, ma libera subito spazio o il resto potrebbe andare perso.',
  'recording.writeFailed':
    'Sailtrack non riesce a scrivere nella memoria del telefono. Quanto registrato è al sicuro, ma il resto potrebbe andare perso se l’app si chiude.',

  'registrations.none': 'Non si è ancora iscritta nessuna barca.',
  'registrations.refresh': 'Ricontrolla',
  'registrations.accept': 'Accetta {boat}',
  'registrations.decline': 'Rifiuta {boat}',
  'registrations.acceptAll':
    '{count, plural, one {Accetta # barca in attesa} other {Accetta le # barche in attesa}}',

  'replay.chart': 'Carta del replay',
  'replay.time': 'Ora',
  'replay.play': 'Riproduci',
  'replay.pause': 'Pausa',
  'replay.rate': 'Velocità del replay',
  'replay.earlier': '{name}: prima',
  'replay.later': '{name}: dopo',
  'replay.showAll': 'Mostra tutto il percorso',

  'report.title.post': 'Segnala un post',
  'report.title.comment': 'Segnala un commento',
  'report.title.sailor': 'Segnala velista',
  'report.explanation':
    'La segnalazione va a chi gestisce questo server. {name} non saprà chi l’ha inviata.',
  'report.reason': 'Qual è il problema?',
  'report.reason.spam': 'Spam o pubblicità',
  'report.reason.abuse': 'Offese o molestie',
  'report.reason.unsuitable': 'Contenuti espliciti o violenti',
  'report.reason.privacy': 'Espone la vita privata di qualcuno',
  'report.reason.other': 'Altro',
  'report.reason.missing': 'Scegli un motivo.',
  'report.note': 'Altri dettagli',
  'report.submit': 'Invia segnalazione',
  'report.sent': 'Grazie. La segnalazione è stata inviata.',

  'results.none': 'Non sono ancora stati pubblicati risultati.',
  'results.seeStandings': 'Vedi la classifica',

  'sail.nothingVisible': 'Questa uscita non ha una traccia da mostrare.',
  'sail.allHidden':
    'Questa uscita è tutta dentro una zona privata, quindi traccia e dati non vengono mostrati.',
  'sail.delete.title': 'Eliminare questa uscita?',
  'sail.delete.message':
    '«{title}» e i suoi post spariranno per sempre, su tutti i tuoi dispositivi.',
  'sail.distance': 'Distanza',
  'sail.duration': 'Tempo',
  'sail.topSpeed': 'Vel. max',
  'sail.tacks': 'Virate',
  'sail.port': 'Sinistra',
  'sail.starboard': 'Dritta',
  'sail.clock': 'Ora',
  'sail.sog': 'SOG',
  'sail.cog': 'COG',
  'sail.vmg': 'VMG',
  'sailRaces.race': 'Regata {number}',
  'sailRaces.leg':
    '{kind, select, beat {Bolina} run {Poppa} other {Traverso}} {number}',
  'sailRaces.mark': 'Boa {number}',
  'sailRaces.start': 'Partenza',
  'sailRaces.finish': 'Arrivo',
  'windPlate.from': 'Vento {direction}',
  'windPlate.about': 'Vento da circa {direction}',
  'windPlate.windUp': 'Vento in alto',
  'windPlate.northUp': 'Nord in alto',

  'sailDetail.title': 'Uscita',
  'sailDetail.chart': 'Carta dell’uscita',
  'sailDetail.replay': 'Replay',
  'sailDetail.enlarge': 'Allarga la carta',
  'sailDetail.shrink': 'Riduci la carta',
  'sailDetail.showAll': 'Mostra di nuovo tutto',
  'sailDetail.key': 'Legenda e colori',
  'sailDetail.key.boat': 'La barca, all’ora indicata',
  'sailDetail.key.wind':
    'Il vento. Toccalo per avere in alto il vento o il nord',
  'sailDetail.key.shift': 'Salto di vento',
  'sailDetail.key.line': 'Linea di partenza',
  'sailDetail.key.mark': 'Boa, dove è stata girata',
  'sailDetail.key.behind': 'Il resto della traccia',
  'sailDetail.key.idle': 'In manovra, da fermo o a motore',
  'sailDetail.key.highlight': 'Ciò che hai toccato',
  'sailDetail.key.comment': 'Un commento',
  'sailDetail.key.hidden': 'Nascosto agli altri',
  'sailDetail.colours': 'Colori della traccia',
  'sailDetail.colours.side': 'Per mure',
  'sailDetail.colours.speed': 'Per velocità',
  'sailDetail.races': 'Regate',
  'sailDetail.day': 'Giornata',
  'sailDetail.verdict': 'Bilancio',
  'sailDetail.wind': 'Vento',
  'sailDetail.analysis': 'Analisi',
  'sailDetail.stretch': 'Dati per',
  'sailDetail.stretch.whole': 'Tutta l’uscita',
  'sailDetail.stretch.chosen': 'Dalle {from} alle {to}',
  'sailDetail.stretch.choose': 'Scegli un tratto…',
  'sailDetail.wind.enter': 'Inserisci il vento',
  'sailDetail.wind.correct': 'Correggi il vento',
  'sailDetail.question': 'Da dove veniva il vento?',
  'sailDetail.question.point':
    '{deg, select, 45 {Nord-est} 90 {Est} 135 {Sud-est} 180 {Sud} 225 {Sud-ovest} 270 {Ovest} 315 {Nord-ovest} other {Nord}}',
  'sailDetail.question.arrow': 'Freccia del vento: {point}',
  'sailDetail.question.likelier': 'Più probabile per questa barca: {point}.',
  'sailDetail.question.neither': 'Nessuno: inserisci il vento',
  'sailDetail.question.unsaved':
    'Scegline uno per vedere virate e bordi. La tua scelta non viene salvata.',
  'sailDetail.question.picked': 'Mostrata con il vento che hai scelto.',
  'sailDetail.question.again': 'Scegli di nuovo',
  'sailDetail.start': 'Partenza alle {time}',
  'sailDetail.start.behind': 'Dalla linea',
  'sailDetail.start.over': 'Oltre la linea',
  'sailDetail.start.speed': 'Al via',
  'sailDetail.sides': 'Mure a confronto',
  'sailDetail.sides.all': 'Totale',
  'sailDetail.sides.speed': 'Vel. media',
  'sailDetail.sides.angle': 'Ang. al vento',
  'sailDetail.sides.tackingAngle':
    'Tra le due rotte di bolina: {angle}, rispetto al fondo.',
  'sailDetail.upwind': 'Bolina',
  'sailDetail.reach': 'Traverso',
  'sailDetail.downwind': 'Poppa',
  'sailDetail.overTime': 'Durante l’uscita',
  'sailDetail.speed': 'Velocità',
  'sailDetail.windDirection': 'Direzione del vento',
  'sailDetail.windEstimate': 'Vento, stimato',
  'sailDetail.windSpeed': 'Vel. del vento',
  'sailDetail.heel': 'Sbandamento',
  'sailDetail.tacks': 'Virate',
  'sailDetail.quickTacks': 'Virate rapide',
  'sailDetail.gybes': 'Strambate',
  'sailDetail.turns': 'Giri completi',
  'sailDetail.tack': 'Virata',
  'sailDetail.quickTack': 'Virata rapida',
  'sailDetail.gybe': 'Strambata',
  'sailDetail.turn': 'Manovra',
  'sailDetail.manoeuvre.lost': 'Persi {distance}',
  'sailDetail.manoeuvre.gained': 'Guadagnati {distance}',
  'sailDetail.manoeuvre.unmeasured': 'Non misurata',
  'sailDetail.manoeuvre.slowest': 'Minima {speed}',
  'sailDetail.manoeuvre.recovery': 'Ripresa in {duration}',
  'sailDetail.manoeuvre.best': 'Migliore',
  'sailDetail.manoeuvre.dayBest': 'La migliore del giorno',
  'sailDetail.manoeuvre.worst': 'Peggiore',
  'sailDetail.shifts': 'Salti di vento',
  'sailDetail.shift.left': '{angle} a sinistra',
  'sailDetail.shift.right': '{angle} a destra',
  'sailDetail.lift': 'Buono',
  'sailDetail.header': 'Scarso',
  'sailDetail.legs': 'Lati',
  'sailDetail.boards': 'Bordi con mure a sinistra e a dritta',
  'sailDetail.leg.vmg': 'VMG {speed}',
  'sailDetail.leg.angle': '{angle} al vento',
  'sailDetail.leg.wind': 'Vento {speed}',
  'sailDetail.leg.heel': 'Sbandamento {angle}',
  'sailDetail.polar': 'Polare delle velocità',
  'sailDetail.polar.hint':
    'Velocità media a ogni angolo, con il vento dall’alto.',
  'sailDetail.polar.all': 'Ogni vento',
  'sailDetail.showMore': 'Mostra altro ({count, number})',
  'debrief.verdict': 'Dove è finito il tempo',
  'debrief.gun': 'Via alle {time}',
  'debrief.gunAbout': 'Via verso le {time}',
  'debrief.timeAbout': 'verso le {time}',
  'debrief.correctGun': '{gun}: correggi',
  'debrief.correctRaces': 'Correggi le regate',
  'debrief.topic':
    '{topic, select, start {Partenza} lineBias {Estremo della linea} layline {Layline} side {Lato del campo} tacks {Virate} gybes {Strambate} rounding {Giro di boa} penalty {Giro di penalità} capsize {Scuffia} stop {Fermata} other {Velocità}}',
  'debrief.wentWell': 'È andato bene',
  'debrief.practise': 'Da allenare',
  'debrief.course': 'Lato per lato',
  'debrief.againstLap': '{gap} su {leg}',
  'debrief.extra': '{share, number, percent} oltre la linea retta',
  'debrief.turns':
    '{tacks, plural, =0 {} one {# virata} other {# virate}}{both, select, true { e } other {}}{gybes, plural, =0 {} one {# strambata} other {# strambate}}',
  'debrief.rounding': 'Entrata a {inSpeed}, uscita a {outSpeed}',
  'debrief.lost': 'Persi {duration}',
  'debrief.handling': 'Manovre',
  'debrief.leg.sailed': 'Percorso',
  'debrief.leg.straight': 'Linea retta',
  'debrief.leg.vmg': 'VMG alla boa',
  'debrief.leg.turnsCost': 'Perso nelle manovre',
  'debrief.leg.side': 'Lato, guardando sopravvento',
  'debrief.leg.sideTaken':
    '{side, select, left {Sinistra} right {Destra} other {Centro}}',
  'debrief.leg.lifted': 'Sul bordo buono, nei salti',
  'debrief.leg.headers': 'Virate sugli scarsi',
  'debrief.leg.estimated':
    'Stimati dalla rotta della barca, buoni e scarsi sono approssimativi.',
  'debrief.leg.countOf': '{count} su {all}',
  'debrief.leg.overstood': 'Oltre la layline',
  'debrief.start.picture': 'Gli ultimi due minuti prima del via',
  'debrief.start.speeds': 'Velocità fino al via',
  'debrief.start.gun': 'Via',
  'debrief.start.full': 'Vel. piena',
  'debrief.start.late': 'Ritardo',
  'debrief.start.pin': 'Pin',
  'debrief.start.boat': 'Comitato',
  'debrief.start.favoured':
    'Il lato del {end, select, pin {pin} other {comitato}} era favorito, di {distance}.',
  'debrief.start.gaveAway':
    'Partire lontano da lì è costato {distance}, circa {duration}.',
  'debrief.start.square':
    'La linea era neutra, per quanto si conosce il vento.',
  'debrief.start.estimated':
    'Il via è stimato dalla traccia e, senza linea, non si può sapere il ritardo della barca.',
  'debrief.start.noLine':
    'Senza linea non si può sapere il ritardo della barca.',
  'debrief.quickTacks':
    '{count, plural, one {# virata rapida} other {# virate rapide}}',
  'debrief.otherCourse':
    'Insieme, le barche mostrano altre boe o un altro arrivo. Confronta segue quelli.',

  'sailor.title': 'Velista',
  'sailor.menu': 'Altre opzioni per questo profilo',
  'sailor.boats': 'Barche',
  'sailor.show': 'Mostra',
  'sailor.sails': 'Uscite',
  'sailor.posts': 'Post',
  'sailor.sails.empty': 'Nessuna uscita da mostrare.',
  'sailor.posts.empty': 'Nessun post da mostrare.',

  'sailorList.followers': 'Follower',
  'sailorList.following': 'Seguiti',
  'sailorList.requests': 'Richieste',
  'sailorList.blocked': 'Velisti bloccati',
  'sailorList.followers.empty': 'Ancora nessun follower.',
  'sailorList.following.empty': 'Ancora nessun profilo seguito.',
  'sailorList.requests.empty': 'Nessuno attende una risposta.',
  'sailorList.blocked.empty': 'Non hai bloccato nessuno.',
  'sailorList.approve': 'Approva',
  'sailorList.decline': 'Rifiuta {name}',
  'sailorList.remove': 'Rimuovi',
  'sailorList.waiting': 'In attesa',
  'sailorList.unblock': 'Sblocca',

  'sailors.follow.none': 'Segui',
  'sailors.follow.pending': 'In attesa',
  'sailors.follow.accepted': 'Segui già',
  'sailors.unfollow.title': 'Smettere di seguire {name}?',
  'sailors.unfollow.message':
    'Per seguire di nuovo questa persona servirà una nuova approvazione.',
  'sailors.unfollow.confirm': 'Non seguire più',
  'sailors.remove': 'Rimuovi follower',
  'sailors.remove.title': 'Rimuovere {name} dai tuoi follower?',
  'sailors.remove.message':
    'Non riceverà avvisi. Potrà seguirti di nuovo, a meno che tu non approvi i nuovi follower.',
  'sailors.remove.confirm': 'Rimuovi',
  'sailors.block.confirm': 'Blocca',
  'sailors.block.title': 'Bloccare {name}?',
  'sailors.block.message':
    'Non potrete più seguirvi, trovarvi né vedere le rispettive uscite e i post. Nessuno dei due resterà nell’equipaggio dell’altro. Non riceverà avvisi.',
  'sailors.block.waiting':
    'Il blocco non è arrivato al server. Fino ad allora {name} può ancora vedere le tue uscite.',
  'sailors.block.done':
    'Hai bloccato {name}. Puoi annullare nelle Impostazioni.',
  'sailors.report': 'Segnala',
  'sailors.search.name': 'Nome, classe o numero velico',
  'sailors.search.noMatch':
    'Nessuno corrisponde a «{name}». Prova con una parte.',
  'sailors.search.alone': 'Non c’è ancora nessuno da mostrare.',
  'sailors.followsMe': 'Ti segue',
  'sailors.tie.crew': 'Naviga con te',
  'sailors.tie.raced': 'Ha regatato con te',
  'sailors.tie.entered': 'Nel tuo stesso evento',
  'sailors.tie.friendOfFriend': 'Profilo seguito da un amico',
  'sailors.share': 'Condividi questo profilo',
  'sailors.followers': '{count, number} follower',
  'sailors.following': '{count, plural, one {# seguito} other {# seguiti}}',
  'sailors.season': 'Stagione {year}',
  'sailors.season.earlier': 'Stagione precedente',
  'sailors.season.later': 'Stagione successiva',
  'sailors.season.sails': 'Uscite',
  'sailors.season.distance': 'Distanza',
  'sailors.season.hours': 'Ore',

  'sailorSearch.title': 'Trova velisti',

  'sailTile.tacks': '{count, plural, one {# virata} other {# virate}}',
  'sailTile.hidden': 'Traccia nascosta per la privacy',
  'sailTile.races': '{count, plural, one {# regata} other {# regate}}',

  'sailTitle.morning': 'Uscita mattutina',
  'sailTitle.afternoon': 'Uscita pomeridiana',
  'sailTitle.evening': 'Uscita serale',
  'sailTitle.night': 'Uscita notturna',
  'sailTitle.sample': 'Regata di esempio a Cascais',

  'saveSail.screen': 'Salva uscita',
  'saveSail.title': 'Titolo',
  'saveSail.nothing':
    'Ancora nulla da salvare: il GPS non ha dato una traccia utilizzabile.',
  'saveSail.carryOn': 'Continua a registrare',
  'saveSail.discard': 'Scarta uscita',
  'saveSail.discard.title': 'Scartare questa uscita?',
  'saveSail.discard.message': 'La sua traccia sparirà per sempre.',
  'saveSail.discard.confirm': 'Scarta',
  'saveSail.trimmed':
    'Parte di questa traccia sembra un tragitto su strada, che potrebbe portare a casa tua. È esclusa: l’uscita va dalle {from} alle {to}.',
  'saveSail.untrimmed':
    'Il tragitto su strada resta. Chi può vedere questa uscita vedrà dove porta.',
  'saveSail.undo': 'Annulla',
  'saveSail.trim': 'Escludilo',

  'sending.finished':
    'Hai tagliato il traguardo. La tua posizione non viene più inviata e la registrazione continua.',
  'sending.raceOver':
    'La regata non è più in diretta e la tua posizione non viene più inviata.',
  'sending.refused':
    'Non puoi più trasmettere per questa barca e la tua posizione non viene più inviata.',
  'sending.berthHidden':
    'Una nuova zona privata nasconde il punto della sosta.',

  'settings.title': 'Impostazioni',
  'settings.display': 'Aspetto',
  'settings.language': 'Lingua',
  'settings.language.phone': 'Come il telefono',
  'settings.units': 'Unità',
  'settings.units.nautical': 'kn, NM',
  'settings.units.metric': 'km/h, km',
  'settings.units.imperial': 'mph, mi',
  'settings.night': 'Modalità notte',
  'settings.night.hint':
    'Rosso su nero, per preservare la visione notturna. Auto segue tramonto e alba del luogo in cui sei.',
  'settings.night.auto': 'Auto',
  'settings.night.on': 'Sì',
  'settings.night.off': 'No',
  'settings.racing': 'Regate',
  'settings.startAssistant': 'Assistente di partenza',
  'settings.startAssistant.hint': 'Distanza e tempo alla linea, dalla Carta.',
  'settings.startAssistant.warningTitle': 'Controlla le regole di classe',
  'settings.startAssistant.warning':
    'Molte classi vietano gli ausili elettronici in regata. Controlla il bando di regata e le regole di classe prima di usare l’assistente di partenza.',
  'settings.startAssistant.confirm': 'Attiva',
  'settings.bowOffset': 'Distanza dalla prua (m)',
  'settings.bowOffset.hint': 'Dal telefono alla prua, da 0 a {max} m.',
  'settings.about': 'Informazioni',
  'settings.account.title': 'Account',
  'settings.account.signOut': 'Esci',
  'settings.account.signOutQuestion': 'Uscire dall’account?',
  'settings.account.unsent':
    '{count, plural, one {# uscita o modifica non è stata caricata. Resta} other {# uscite o modifiche non sono state caricate. Restano}} su questo telefono finché non accedi di nuovo a questo account.',

  'sharePhoto.title': 'Condividi foto',
  'sharePhoto.averageSpeed': 'Vel. media',
  'sharePhoto.backgrounds': 'Con sfondo',
  'sharePhoto.transparent': 'Trasparente, da sovrapporre a una foto',
  'sharePhoto.preview': 'Anteprima: {style}',
  'sharePhoto.cut.mine':
    'La tua zona privata è esclusa dalla traccia e dai dati.',
  'sharePhoto.cut.owner':
    'La zona privata dell’armatore è tolta dalla traccia e dai dati.',
  'sharePhoto.cut.both':
    'La tua zona privata e quella dell’armatore sono tolte dalla traccia e dai dati.',
  'sharePhoto.tooShort':
    'Questa uscita resta così vicina alla partenza o all’arrivo che, nascondendo il luogo, non rimane nulla. La traccia intera lo mostrerebbe.',
  'sharePhoto.showWhole': 'Usa la traccia intera',
  'sharePhoto.allHidden':
    'Questa uscita è tutta dentro una zona privata, quindi non c’è nulla da mostrare.',
  'sharePhoto.cutPending':
    'Prima va tagliata la zona privata dell’armatore. Riprova quando sei online e l’uscita è caricata.',
  'sharePhoto.covered': 'Queste immagini sono a colori.',
  'sharePhoto.uncover': 'Mostrale',
  'sharePhoto.save': 'Salva',
  'sharePhoto.saved': 'Immagine salvata.',
  'sharePhoto.share': 'Condividi',
  'sharePhoto.style.chart': 'Carta',
  'sharePhoto.style.night': 'Notte',
  'sharePhoto.style.compass': 'Bussola',
  'sharePhoto.style.logbook': 'Diario',
  'sharePhoto.style.photo': 'Tua foto',
  'sharePhoto.style.sunset': 'Tramonto',
  'sharePhoto.style.blueprint': 'Progetto',
  'sharePhoto.style.signals': 'Bandiere',
  'sharePhoto.style.instrument': 'Strumento',
  'sharePhoto.style.postcard': 'Cartolina',
  'sharePhoto.style.classic': 'Classico',
  'sharePhoto.style.ink': 'China',
  'sharePhoto.style.headline': 'Titolo',
  'sharePhoto.style.corner': 'Angolo',
  'sharePhoto.style.badge': 'Stemma',
  'sharePhoto.style.speed': 'Velocità',
  'sharePhoto.style.sides': 'Mure',
  'sharePhoto.style.trace': 'Grafico',
  'sharePhoto.style.neon': 'Neon',
  'sharePhoto.style.label': 'Etichetta',

  'sharing.post': 'Pubblica nel feed',
  'sharing.end.start': 'Nascondi il punto di partenza',
  'sharing.end.finish': 'Nascondi il punto di arrivo',
  'sharing.end.both': 'Nascondi partenza e arrivo',
  'sharing.end.stopover': 'Nascondi le soste lungo il percorso',
  'sharing.end.zone':
    'Aggiunge qui {count, plural, one {una zona privata} other {# zone private}}. Nessun altro vede le tue tracce all’interno. Puoi cambiarlo nelle Impostazioni.',
  'sharing.end.trim':
    'Non puoi avere più di {max} zone private, quindi la parte punteggiata viene tagliata da questa uscita.',
  'sharing.end.shown': 'Chi vede questa uscita vedrà questo punto esatto.',
  'sharing.check': 'Controlla prima sulla carta',
  'sharing.check.hint':
    'Senza connessione non si possono trovare tutti gli ormeggi e le soste. Prima che qualcuno veda questa uscita, quelli trovati vengono nascosti da una zona privata.',
  'berthCheck.zoneAdded':
    'Una nuova zona privata nasconde la sosta a terra in «{title}».',
  'berthCheck.trimmed':
    'Senza spazio per un’altra zona privata, «{title}» è stata tagliata per nascondere la sosta a terra.',
  'berthCheck.madePrivate':
    'Senza spazio per una zona privata che nasconda la sosta a terra, «{title}» è stata resa privata.',
  'sharing.approval': 'Approva i nuovi follower',
  'sharing.approval.hint':
    'Altrimenti chiunque può seguirti e vedere questa uscita.',
  'sharing.asOthers': 'Vedi come gli altri',
  'sharing.asOthers.cut':
    'La parte punteggiata della traccia è nascosta agli altri.',
  'sharing.asOthers.whole':
    'Nessuna zona privata nasconde parti di questa traccia.',
  'sharing.asOthers.public':
    'Questo è tutto ciò che gli altri velisti ricevono di questa uscita.',
  'sharing.asOthers.followers':
    'Questo è tutto ciò che i tuoi follower ricevono di questa uscita.',
  'sharing.asOthers.private':
    'Questa uscita è privata. Se la condividessi, gli altri riceverebbero questo.',
  'sharing.asOthers.behind':
    'Le ultime modifiche non sono arrivate al server, quindi qui non compaiono.',
  'sharing.followers.none': 'Non ti segue ancora nessuno.',
  'sharing.followers.title': 'Chi ti segue ora',
  'sharing.followers.more': '{names} e altri',

  'signIn.create': 'Crea account',
  'signIn.name': 'Il tuo nome',
  'signIn.nameHint': 'Gli altri velisti vedono il tuo nome, mai la tua email.',
  'signIn.email': 'Email',
  'signIn.password': 'Password',
  'signIn.passwordHint':
    'Almeno {min, plural, one {# carattere} other {# caratteri}}.',
  'signIn.showPassword': 'Mostra password',
  'signIn.hidePassword': 'Nascondi password',
  'signIn.toCreate': 'Crea un account',
  'signIn.toSignIn': 'Ho già un account',
  'signIn.offerAccount': 'Non hai un account con questo indirizzo?',
  'signIn.offerAccountAction': 'Creane uno',
  'signIn.expired':
    'La sessione è terminata. Accedi di nuovo: ciò che non era ancora caricato è al sicuro su questo telefono.',
  'signIn.provider': 'Continua con {provider}',
  'signIn.providerNotSetUp': '{provider}: non configurato su questo server',
  'signIn.providerElsewhere': '{provider}: non disponibile qui',
  'signIn.asGuest': 'Continua senza account',
  'signIn.asGuestHint':
    'Registrazione, analisi e carta funzionano anche senza. Le tue uscite passano all’account quando accedi.',
  'signIn.server.title': 'Server',
  'signIn.server.address': 'Indirizzo del server',
  'signIn.server.hint':
    'Il tuo circolo potrebbe averne uno suo. Il tuo account e le tue uscite sono conservati lì.',
  'signIn.server.invalid': 'Inserisci un indirizzo come sail.example.org.',
  'signIn.server.unencrypted':
    'Questo indirizzo non è cifrato. Usalo solo su una rete di cui ti fidi.',
  'signIn.server.useOwn': 'Usa il server predefinito',
  'signIn.forgot.link': 'Password dimenticata?',
  'signIn.forgot.title': 'Password dimenticata',
  'signIn.forgot.hint':
    'Ti invieremo via email un link per scegliere una nuova password.',
  'signIn.forgot.send': 'Invia link',
  'signIn.forgot.sent':
    'Se esiste un account per {email}, il link è in arrivo.',
  'signIn.reset.title': 'Nuova password',
  'signIn.reset.password': 'Nuova password',
  'signIn.reset.done': 'La password è stata cambiata. Accedi con quella nuova.',

  'signInPrompt.text': 'Accedi per navigare con gli altri',
  'signInPrompt.signIn': 'Accedi',

  'startAssistant.title': 'Partenza',
  'startAssistant.toGun': 'Al via',
  'startAssistant.sinceGun': 'Dal via',
  'startAssistant.preset': '{minutes} min',
  'startAssistant.sync': 'Sincro',
  'startAssistant.stop': 'Ferma',
  'startAssistant.stopTitle': 'Fermare il conto alla rovescia?',
  'startAssistant.distance': 'Da prua a linea',
  'startAssistant.over': 'FUORI',
  'startAssistant.metres': 'm',
  'startAssistant.seconds': 's',
  'startAssistant.timeToLine': 'Alla linea',
  'startAssistant.timeToBurn': 'Da bruciare',
  'startAssistant.late': 'Ritardo',
  'startAssistant.favoured.pin': 'Pin favorito di {advantage}',
  'startAssistant.favoured.boat': 'Comitato favorito di {advantage}',
  'startAssistant.square': 'La linea è perpendicolare al vento',
  'startAssistant.needsWind':
    'Inserisci il vento per vedere l’estremo favorito',
  'startAssistant.needsLine':
    'Vai a ogni estremo della linea e segnalo, o carica la linea da un evento.',
  'startAssistant.needs.pin': 'Ora segna il pin.',
  'startAssistant.needs.boat': 'Ora segna il comitato.',
  'startAssistant.drawing': 'La linea, lunga {length}, con il percorso in alto',
  'startAssistant.courseSide': 'Lato percorso',
  'startAssistant.end.pin': 'Pin',
  'startAssistant.end.boat': 'Comitato',
  'startAssistant.ping.pin': 'Segna pin',
  'startAssistant.ping.boat': 'Segna comitato',
  'startAssistant.pinged.pin': 'Pin segnato',
  'startAssistant.pinged.boat': 'Comitato segnato',
  'startAssistant.noFix': 'Non segnato: non c’è ancora una posizione GPS.',
  'startAssistant.staleFix':
    'Non segnato: la posizione GPS è vecchia. Attendine una nuova.',
  'startAssistant.poorFix':
    'Non segnato: la posizione GPS non è precisa entro {accuracy}. Dai al telefono una vista libera del cielo.',
  'startAssistant.sameSpot':
    'Non segnato: sei ancora all’altro estremo della linea.',
  'startAssistant.wind': 'Vento da (° veri)',
  'startAssistant.windRange': 'Inserisci da 0 a 360.',
  'startAssistant.windLeft': 'Vento {step}° a sinistra',
  'startAssistant.windRight': 'Vento {step}° a destra',
  'startAssistant.load': 'Carica la linea da un evento',
  'startAssistant.noEvents':
    'Nessuno degli eventi a cui sono iscritte le tue barche ha ancora una linea di partenza.',
  'startAssistant.loaded': 'Linea caricata',
  'startAssistant.swap': 'Inverti il lato percorso',
  'startAssistant.clear': 'Cancella la linea',
  'startAssistant.notRecording':
    'Registra per avere un riepilogo di questa partenza.',
  'startAssistant.record': 'Registra',

  'sync.phoneOnly': 'Su questo telefono',
  'sync.local': 'Da caricare',
  'sync.uploading': 'In caricamento',
  'sync.synced': 'Sincronizzata',
  'sync.failed': 'Non caricata',
  'sync.privacyWaiting':
    '{count, plural, one {Una modifica alla privacy non è arrivata} other {# modifiche alla privacy non sono arrivate}} al server. Gli altri vedono ancora ciò che vedevano prima.',
  'sync.held':
    'Il server è stato ripristinato da un backup. Nessuno vede il tuo profilo, le uscite o i post finché non li controlli.',
  'sync.details': 'Dettagli',
  'sync.offline': 'Sei offline. Ciò che vedi potrebbe non essere aggiornato.',
  'sync.savedCopy': 'Il server non è raggiungibile. Dati del giorno {savedAt}.',

  'trackFile.empty': 'Il file è vuoto.',
  'trackFile.tooLarge': 'Il file supera il limite di {maxMb, number} MB.',
  'trackFile.tooManyPoints': 'Il file ha più di {maxPoints, number} punti.',
  'trackFile.unpacksTooLarge':
    'Decompresso, l’archivio supera il limite di {maxMb, number} MB.',
  'trackFile.tooManyFiles':
    'L’archivio contiene più di {maxFiles, number} file.',
  'trackFile.tooManyBoats':
    'Il file contiene più di {maxBoats, number} barche.',
  'trackFile.noTrackInArchive':
    'In questo archivio non c’è nessun file di traccia.',
  'trackFile.spreadsheet': 'È un foglio di calcolo. Salvalo prima come CSV.',
  'trackFile.unknownFormat':
    'Non è un file di traccia GPX, KML, TCX, FIT, VKX, CSV o NMEA.',
  'trackFile.damaged':
    'Questo file {format} è danneggiato. Esportalo di nuovo.',
  'trackFile.routeOnly':
    'Il file contiene solo una rotta pianificata o dei waypoint, non una traccia registrata.',
  'trackFile.noPositions': 'Il file non ha posizioni GPS.',
  'trackFile.noTimes':
    'La traccia non ha orari, quindi non si possono calcolare velocità e virate.',
  'trackFile.fewTimes':
    'Troppo pochi punti hanno un orario ({timed, number} su {points, number}), quindi non si possono calcolare velocità e virate.',
  'trackFile.wrongTimes':
    'Gli orari della traccia non possono essere giusti: sono dell’anno {year}.',
  'trackFile.tooShort':
    'La traccia non ha due posizioni precise tra cui una barca possa aver navigato.',
  'trackFile.noDates': 'Il file ha gli orari ma non la data.',
  'trackFile.oneTime':
    'Tutti i punti hanno la stessa ora, quindi non si possono calcolare velocità e virate.',
  'trackFile.noColumns':
    'La tabella deve avere colonne chiamate latitude, longitude e time.',
  'trackFile.unreadableTime':
    'L’orario «{value}» alla riga {row} non è leggibile. Scrivilo come 2025-06-14 13:05:00.',
  'trackFile.unreadablePosition':
    'La posizione «{value}» alla riga {row} non è leggibile. Scrivila in gradi, come 38.6912.',
  'trackFile.ambiguousDate':
    'La data «{value}» alla riga {row} può iniziare con il giorno o con il mese. Scrivila come 2025-06-14.',
  'trackFile.roundedTimes':
    'Gli orari hanno perso i secondi, come accade quando il file viene salvato da un foglio di calcolo. Usa l’originale.',

  'visibility.label': 'Chi può vederla',
  'visibility.public': 'Pubblica',
  'visibility.followers': 'Follower',
  'visibility.private': 'Privata',
  'visibility.public.hint':
    'Ogni velista che ha effettuato l’accesso può vedere questa uscita.',
  'visibility.followers.hint': 'Solo chi ti segue può vedere questa uscita.',
  'visibility.private.hint': 'Solo tu puoi vedere questa uscita.',
  'visibility.withoutAccount': 'Solo tu. Accedi per condividere le tue uscite.',
};
