/** Spanish of Spain, with tú. */
export const es = {
  'boat.title': 'Barco',
  'boat.register': 'Añadir un barco',
  'boat.name': 'Nombre',
  'boat.className': 'Clase',
  'boat.sailNumber': 'Número de vela',
  'boat.sailNumber.hint':
    'Las navegaciones anteriores conservan el número con el que se hicieron.',
  'boat.gone': 'Este barco ya no es tuyo ni eres de su tripulación.',
  'boat.crew': 'Tripulación',
  'boat.crew.hint':
    'La tripulación comparte la checklist y puede grabar con este barco. La zona de privacidad del armador también recorta esas navegaciones.',
  'boat.crew.owner': 'Armador',
  'boat.crew.add': 'Añadir tripulante',
  'boat.crew.addThis': 'Añadir',
  'boat.crew.aboard': 'A bordo',
  'boat.crew.remove': 'Quitar a {name}',
  'boat.crew.remove.title': '¿Quitar a {name} de la tripulación?',
  'boat.crew.remove.message':
    'Perderá la checklist al momento. Sus navegaciones se conservan.',
  'boat.crew.remove.confirm': 'Quitar',
  'boat.leave': 'Dejar la tripulación',
  'boat.leave.title': '¿Dejar la tripulación de {name}?',
  'boat.leave.message': 'Perderás la checklist. Tus navegaciones se conservan.',
  'boat.delete': 'Eliminar barco',
  'boat.delete.title': '¿Eliminar {name}?',
  'boat.delete.message':
    'Se eliminan también su tripulación, su checklist y sus inscripciones. Sus navegaciones se conservan.',

  'boats.boat': 'Barco',
  'boats.chosen': 'Barco: {name}',
  'boats.none': 'Sin barco',
  'boats.former': 'Un barco anterior',
  'boats.checklistProgress': 'Hecho: {done, number} de {count, number}',

  'calendar.date': 'Fecha',
  'calendar.timeHint':
    'Según el reloj de este teléfono, como 14:05 o, con segundos, 14:05:30.',
  'calendar.notTime': 'Introduce una hora como 14:05.',
  'calendar.previous': 'Mes anterior',
  'calendar.next': 'Mes siguiente',

  'chart.ownBoat': 'Mi posición',
  'chart.lastKnown': 'Última posición conocida',
  'chart.follow': 'Seguir mi posición',
  'chart.zoomIn': 'Acercar',
  'chart.zoomOut': 'Alejar',
  'chart.start': 'Salida',
  'chart.noDepths': 'Aquí no hay sondas ni boyas',
  'chart.depths': 'Sondas en metros. No se muestran rocas ni pecios.',

  'chartAreas.title': 'Cartas sin conexión',
  'chartAreas.picker': 'Área que se guardará',
  'chartAreas.save': 'Guardar esta área',
  'chartAreas.extent': '{width} × {height}',
  'chartAreas.hint': '{extent}, hasta escala de puerto.',
  'chartAreas.tooLarge':
    'Esta área es demasiado grande. Acerca la carta para guardarla.',
  'chartAreas.offline': 'Para guardar un área hace falta conexión.',
  'chartAreas.none':
    'Aún no hay áreas guardadas. Mueve la carta a donde navegas y guárdala antes de soltar amarras.',
  'chartAreas.position':
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  'chartAreas.kilobytes': '{size} kB',
  'chartAreas.megabytes': '{size} MB',
  'chartAreas.saved': '{extent} · {size} · guardada el {date}',
  'chartAreas.saving': 'Guardando: {progress, number, percent} · {size}',
  'chartAreas.stalled':
    'Detenido en el {progress, number, percent}. Comprueba la conexión y el espacio libre.',
  'chartAreas.delete': 'Eliminar {name}',
  'chartAreas.deleteTitle': '¿Eliminar esta área?',
  'chartAreas.deleteMessage': 'Necesitarás conexión para volver a guardarla.',

  'checklist.title': 'Checklist',
  'checklist.of': 'Checklist de {name}',
  'checklist.empty':
    'Añade lo que hay que revisar o llevar. Todos a bordo ven esta lista.',
  'checklist.refused':
    'Solo el armador y la tripulación pueden abrir la checklist del barco.',
  'checklist.newItem': 'Nuevo elemento',
  'checklist.add': 'Añadir',
  'checklist.tickedBy': 'Marcado por {name}',
  'checklist.delete': 'Eliminar {item}',
  'checklist.delete.title': '¿Eliminar este elemento para todos a bordo?',

  'club.title': 'Club',
  'club.calendar': 'Calendario',
  'club.upcoming': 'Próximos',
  'club.past': 'Pasados',
  'club.none.upcoming': 'No hay eventos previstos.',
  'club.none.past': 'Aún no se ha disputado ningún evento.',
  'club.show.upcoming': 'Ver próximos eventos',
  'club.show.past': 'Ver eventos pasados',
  'club.createEvent': 'Crear evento',
  'club.admins': 'Administradores',
  'club.noAdmins':
    'Este club no tiene administrador. Quien gestiona el servidor puede nombrar uno.',
  'club.addAdmin': 'Añadir administrador',
  'club.makeAdmin': 'Nombrar',
  'club.removeAdmin': 'Quitar a {name}',
  'club.removeAdmin.title': '¿Quitar a {name} de los administradores?',
  'club.removeAdmin.confirm': 'Quitar',

  'clubs.search': 'Buscar clubes',
  'clubs.myEvents': 'Mis próximos eventos',
  'clubs.clubs': 'Clubes',
  'clubs.none': 'Aún no hay clubes aquí.',
  'clubs.noMatch': 'Ningún club coincide con «{name}».',
  'clubs.create': 'Crear un club',
  'clubs.name': 'Nombre del club',
  'clubs.nameHint': 'Tú lo administrarás y podrás añadir a otras personas.',
  'clubs.youAreAdmin': 'Administras este club',

  'common.back': 'Atrás',
  'common.cancel': 'Cancelar',
  'common.close': 'Cerrar',
  'common.delete': 'Eliminar',
  'common.edit': 'Editar',
  'common.loading': 'Cargando',
  'common.ok': 'Aceptar',
  'common.retry': 'Reintentar',
  'common.save': 'Guardar',

  'compose.title.new': 'Nueva publicación',
  'compose.title.edit': 'Editar publicación',
  'compose.submit': 'Publicar',
  'compose.type': 'Tipo de publicación',
  'compose.text': 'Texto',
  'compose.text.placeholder': '¿Qué tal en el agua?',
  'compose.empty': 'Escribe algo, o añade una foto o una navegación.',
  'compose.photos': 'Fotos',
  'compose.photos.hint': 'Hasta {max}. Se quitan sus datos de ubicación.',
  'compose.photos.leftOut':
    'Una publicación admite {max} fotos, así que {count, plural, one {la última se quedó} other {las últimas # se quedaron}} fuera.',
  'compose.photos.add': 'Añadir fotos',
  'compose.photos.remove': 'Quitar foto {number}',
  'compose.sail': 'Navegación',
  'compose.sail.none': 'Sin navegación',
  'compose.audience.private':
    'Esta navegación es privada, así que nadie más verá la publicación. Puedes cambiarlo aquí.',
  'compose.audience.onlyYou':
    'Solo tú puedes ver esta publicación. Puedes compartirla aquí.',
  'compose.audience.public':
    'Cualquier navegante con sesión iniciada puede ver esta publicación.',
  'compose.audience.followers':
    'Solo quienes te siguen pueden ver esta publicación.',
  'compose.rules':
    'Al publicar, te comprometes a no incluir insultos, spam ni contenido explícito. Las publicaciones se pueden denunciar y retirar.',

  'control.about.scheduled':
    'Pon la regata en directo antes de la señal de atención, para que los barcos puedan unirse.',
  'control.about.live':
    'Los barcos aceptados pueden enviar su posición, y cualquiera con sesión iniciada puede verlo.',
  'control.about.finished':
    'Los barcos ya no envían. Publica los resultados cuando estén listos.',
  'control.about.official':
    'Los resultados son oficiales. Aún se pueden corregir.',
  'control.setLive': 'Poner en directo',
  'control.finish': 'Terminar la regata',
  'control.finish.title': '¿Terminar la regata?',
  'control.finish.message':
    'Todos los teléfonos dejan de enviar, también en los barcos que siguen en regata.',
  'control.reopen': 'Volver a poner en directo',
  'control.gun': 'Señal de salida',
  'control.newGun': 'Nueva salida',
  'control.newGunHint': 'Tras un aplazamiento o una llamada general',
  'control.gunTime': 'Hora de la señal',
  'control.fromNow': 'Desde el momento en que tocas',
  'control.inMinutes': '{minutes, plural, =0 {Ahora} other {+#\u00a0min}}',
  'control.move': 'Mover una baliza',
  'control.moveHint': 'Se aplica desde ese momento',
  'control.correct': 'Corregir el recorrido',
  'control.correctHint': 'Se introdujo mal: se aplica a toda la regata',
  'control.shorten': 'Acortar el recorrido',
  'control.shortenAt': 'Llegada en la baliza {number}',
  'control.fullCourse': 'Recorrido completo',

  'course.start': 'Línea de salida',
  'course.finish': 'Línea de llegada',
  'course.finishAtStart': 'Si no la hay, se llega en la línea de salida.',
  'course.mark': 'Baliza {number}',
  'course.gate': 'Puerta {number}',
  'course.pin': 'Pin',
  'course.boat': 'Comité',
  'course.buoy': 'Boya',
  'course.firstBuoy': 'Boya A',
  'course.secondBuoy': 'Boya B',
  'course.hint': '{part}, {buoy}: toca la carta para fijar su posición.',
  'course.pickHint': 'Elige abajo una boya para moverla.',
  'course.incomplete':
    'Coloca todas las boyas, con al menos {length} entre los extremos de cada línea o puerta.',
  'course.here': 'En mi posición',
  'course.noFix': 'Aún no hay posición GPS. Inténtalo en un momento.',
  'course.addMark': 'Añadir baliza',
  'course.addGate': 'Añadir puerta',
  'course.roundAgain': 'Montar otra vez',
  'course.roundWhich': '¿Qué baliza se monta otra vez?',
  'course.remove': 'Quitar {part}',
  'course.earlier': 'Montar {part} antes',

  'deleteAccount.title': 'Eliminar cuenta',
  'deleteAccount.goes':
    'La cuenta {account} se elimina al momento del servidor y de este teléfono, con sus navegaciones, publicaciones, fotos, barcos y seguimientos. También las navegaciones aún sin subir. No se puede deshacer.',
  'deleteAccount.stays':
    'Los demás conservan sus navegaciones en tus barcos. Los resultados oficiales se mantienen, sin tu nombre.',
  'deleteAccount.exportFirst': 'Exportar antes mis datos',
  'deleteAccount.word': 'Escribe {word} para confirmar',
  'deleteAccount.word.wrong': 'Escribe {word}, en mayúsculas.',
  'deleteAccount.done': 'Tu cuenta se ha eliminado.',

  'disclaimer.tagline': 'Graba lo que navegas.\nAprende de cada virada.',
  'disclaimer.accept': 'Entendido',

  'editEvent.name': 'Nombre del evento',
  'editEvent.gun': 'Hora de salida',
  'editEvent.setCourse': 'Definir el recorrido',
  'editEvent.courseSummary':
    '{hasLine, select, true {Línea de salida} other {Sin línea de salida}}, {marks, plural, =0 {sin balizas} one {# baliza} other {# balizas}}',

  'editResults.prefilled':
    'Rellenado con la clasificación en tiempo real, sin compensar. Coteja cada barco con la hoja de llegadas.',
  'editResults.noBoats': 'No se ha aceptado ningún barco en este evento.',
  'editResults.place': 'Puesto',
  'editResults.tie': 'Empatado con el barco anterior',
  'editResults.elapsed': 'Tiempo real',
  'editResults.notElapsed': 'Introduce un tiempo como 42:10 o 1:02:10.',
  'editResults.code': 'Código',
  'editResults.noCode': 'Ninguno',
  'editResults.untracked': 'Sin seguimiento',
  'editResults.notSeenFinishing': 'Llegada no detectada',
  'editResults.publish': 'Publicar',
  'editResults.checkTimes':
    'Algunos tiempos no se pueden leer. Están marcados arriba.',

  'editSail.title': 'Editar navegación',
  'editSail.name': 'Título',
  'editSail.remove': 'Quitar {name}',
  'editSail.wind': 'Viento',
  'editSail.wind.dial': 'Tirador de la rosa de los vientos',
  'editSail.wind.from': 'Viento del (°)',
  'editSail.wind.estimated':
    'El track sugiere unos {direction}. Arrastra la flecha si no fue así.',
  'editSail.wind.measured':
    'Los instrumentos marcan {direction}. Arrastra la flecha si fallaban.',
  'editSail.wind.unknown':
    'El track no permite saberlo. Arrastra la flecha hacia donde venía el viento.',
  'editSail.wind.entered': 'Tu viento se usa en toda la navegación.',
  'editSail.wind.speed': 'Velocidad del viento ({unit})',
  'editSail.wind.clear': 'Borrar el viento',
  'editSail.track': 'Track',
  'editSail.trim': 'Recortar los extremos',
  'editSail.trim.hint':
    'La grabación se conserva entera y solo tú ves el resto.',
  'editSail.trim.cutsStart': 'La salida ({time}) queda fuera.',
  'editSail.trim.keepStart': 'Conservarla',
  'editSail.trimmed': 'Recortado',
  'editSail.motoring': 'A motor o a remolque',
  'editSail.motoring.add': 'Marcar motor o remolque',
  'editSail.motoring.hint':
    'No cuenta para tramos, viento, medias ni velocidad máxima.',
  'editSail.starts': 'Salidas',
  'editSail.start.add': 'Añadir una salida',
  'editSail.start.hint': 'Fija la línea y la señal para ver cómo saliste.',

  'editRaces.title': 'Regatas',
  'editRaces.row': 'Corregir las regatas',
  'editRaces.hint':
    'Mueve una señal, una baliza o una llegada, o añade una regata.',
  'editRaces.needsWind':
    'Las regatas se leen respecto al viento. Indica primero de dónde venía.',
  'editRaces.setWind': 'Indicar el viento',
  'editRaces.none': 'No se encontró ninguna regata en esta navegación.',
  'editRaces.add': 'Añadir una regata',
  'editRaces.moment': 'Momento que mover',
  'editRaces.addMark': 'Añadir una baliza',
  'editRaces.removeMark': 'Quitar la baliza',
  'editRaces.findMarks': 'Buscar las balizas',
  'editRaces.noMarks': 'El track no muestra un recorrido desde esta señal.',
  'editRaces.notARace': 'No es regata',
  'editRaces.dropped': 'No es regata ({time})',
  'editRaces.droppedText': 'De {from} a {to} no cuenta como regata.',
  'editRaces.undo': 'Deshacer cambios',
  'editStart.title': 'Línea y señal',
  'editStart.end': 'Extremo de la línea',
  'editStart.pin': 'Pin',
  'editStart.boat': 'Comité',
  'editStart.hint.pin':
    'Fija la señal. Si conoces la línea, toca la carta donde estaba el pin.',
  'editStart.hint.boat': 'Toca la carta donde estaba el barco del comité.',
  'editStart.gun': 'Señal',
  'editStart.taken':
    'Ya hay una salida aquí. Mueve la señal a la siguiente regata.',

  'error.image_not_saved':
    'La imagen no se ha guardado. Comprueba que Sailtrack puede añadir fotos y que queda espacio en el teléfono.',
  'error.unknown': 'Algo ha fallado. Inténtalo de nuevo.',
  'error.unreachable':
    'El servidor no responde. Comprueba la conexión e inténtalo de nuevo.',
  'error.unconfirmed':
    'La respuesta no viene de un servidor de Sailtrack. Si es una wifi pública, inicia sesión en ella primero.',
  'error.disk_full':
    'El almacenamiento de este teléfono está lleno. Libera espacio e inténtalo de nuevo.',
  'error.newer_data':
    'Este teléfono tiene datos de una versión más reciente de Sailtrack. Actualiza la aplicación para abrirlos. No se ha perdido nada.',
  'error.file_missing': 'Su archivo ya no está en este teléfono.',
  'error.empty_track':
    'No hay suficientes posiciones para crear una navegación.',
  'error.invalid_request':
    'El servidor no lo ha aceptado. Revisa lo que has introducido.',
  'error.invalid_track': 'El servidor no ha aceptado este track.',
  'error.invalid_reset_token':
    'Este enlace ha caducado o ya se ha usado. Pide otro.',
  'error.not_an_image': 'Ese archivo no es una foto que Sailtrack pueda leer.',
  'error.unknown_photo':
    'La foto no ha llegado al servidor. Inténtalo de nuevo.',
  'error.provider_not_set_up':
    'Este servidor no admite esa forma de iniciar sesión.',
  'error.mail_not_set_up':
    'Este servidor no puede enviar correos. Pide a quien lo gestiona que restablezca tu contraseña.',
  'error.unauthorized': 'Inicia sesión para hacerlo.',
  'error.account_deleted': 'Esta cuenta se ha eliminado.',
  'error.bad_credentials': 'Correo o contraseña incorrectos.',
  'error.bad_provider_token':
    'No se ha podido verificar el inicio de sesión. Inténtalo de nuevo.',
  'error.provider_unreachable':
    'El servicio de inicio de sesión no responde. Inténtalo más tarde.',
  'error.forbidden': 'No tienes permiso para hacerlo.',
  'error.not_found':
    'No está disponible. Puede que se haya eliminado o sea privado.',
  'error.deleted': 'Se ha eliminado.',
  'error.email_taken': 'Ya existe una cuenta con este correo.',
  'error.limit_reached': 'Has llegado al límite. Quita uno antes.',
  'error.no_room_to_hide':
    'No se puede ocultar este lugar porque no cabe otra zona de privacidad. Quita una en Ajustes o deja la navegación privada.',
  'error.last_admin':
    'Un club necesita al menos un administrador. Añade otro antes.',
  'error.registration_closed':
    'Esta regata ha terminado y las inscripciones ya no se pueden cambiar.',
  'error.boat_not_accepted':
    'Un barco de esta lista ya no está aceptado en el evento.',
  'error.no_results': 'Publica los resultados para hacerlos oficiales.',
  'error.comments_off':
    'Los comentarios de esta publicación están desactivados.',
  'error.too_large': 'Es demasiado grande para el servidor.',
  'error.too_many_points':
    'Este track es demasiado largo para una sola navegación.',
  'error.rate_limited':
    'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  'error.busy': 'El servidor está ocupado. Inténtalo en un momento.',
  'error.storage_full':
    'El almacenamiento del servidor está lleno. Avisa a quien lo gestiona.',

  'event.noCourse': 'Aún no se ha definido el recorrido.',
  'event.shortened': 'Acortado en la baliza {number}',
  'event.live': 'Regata en directo',
  'event.replay': 'Repetición',
  'event.results': 'Resultados',
  'event.link': 'Ver en un navegador',
  'event.shareLink': 'Compartir el enlace',
  'event.myBoats': 'Mi inscripción',
  'event.register': 'Inscribirse',
  'event.registerAnother': 'Inscribir otro barco',
  'event.whichBoat': '¿Qué barco?',
  'event.noBoats':
    'Añade antes un barco en tu Perfil, o pide a su armador que te añada a la tripulación.',
  'event.noBoatLeft': 'Todos tus barcos ya están inscritos.',
  'event.openProfile': 'Abrir Perfil',
  'event.withdraw': 'Anular',
  'event.withdraw.title': '¿Anular la inscripción de {boat}?',
  'event.withdraw.message':
    'Puedes volver a inscribirlo, y el club tendrá que aceptarlo de nuevo.',
  'event.removeTrack': 'Quitar mi track',
  'event.removeTrack.title': '¿Quitar tu track de la repetición?',
  'event.removeTrack.message':
    'Nadie verá por dónde navegó {boat}. Su puesto en la clasificación y tu navegación guardada se conservan. No se puede deshacer.',
  'event.removeTrack.confirm': 'Quitar',
  'event.removeTrack.done': 'Tu track ya no está en la repetición.',
  'event.officer': 'Comité de regatas',
  'event.control': 'Control de regata',
  'event.registrations': 'Inscripciones',
  'event.edit': 'Editar evento',
  'event.publish': 'Publicar resultados',
  'event.correct': 'Corregir resultados',
  'event.cancel': 'Cancelar evento',
  'event.cancel.title': '¿Cancelar este evento?',
  'event.cancel.message':
    'Desaparece del calendario, con todas sus inscripciones.',
  'event.cancel.keep': 'Mantenerlo',

  'export.section': 'Tus datos',
  'export.title': 'Exportar datos',
  'export.about':
    'Un archivo zip con un GPX de cada navegación, tus fotos y todo lo demás de tu cuenta, en JSON. Incluye las navegaciones aún sin subir.',
  'export.aboutGuest':
    'Un archivo zip con un GPX de cada navegación de este teléfono, y su análisis y tus ajustes en JSON.',
  'export.whole':
    'Los tracks van enteros, sin recortar la zona de privacidad. Cuida a quién das el archivo.',
  'export.start': 'Exportar',
  'export.preparing': 'Preparando…',
  'export.progress': 'Hecho: {done, number} de {count, number}',
  'export.packing': 'Creando el zip…',
  'export.ready': 'Tu exportación está lista.',
  'export.missing':
    '{count, plural, one {No se ha encontrado # navegación o foto} other {No se han encontrado # navegaciones o fotos}}. El zip indica lo que falta en missing.txt.',
  'export.share': 'Guardar o compartir',

  'feed.title': 'Muro',
  'feed.compose': 'Nueva publicación',
  'feed.search': 'Buscar navegantes',
  'feed.empty': 'Sigue a navegantes para ver sus navegaciones',
  'feed.quiet': 'Los navegantes a los que sigues aún no han publicado',
  'feed.suggestions': 'Navegantes que quizá conozcas',
  'feed.together':
    '{count, plural, one {# navegante} other {# navegantes}} en las mismas aguas',
  'feed.compare': 'Comparar',
  'feed.requests.one': '{name} quiere seguirte.',
  'feed.requests.several': '{name} y otras personas quieren seguirte.',
  'feed.requests.open': 'Responder',

  'gains.noPositions': '{name} no tiene posiciones y queda fuera.',
  'gains.otherTime': '{name} no navegó a la vez que los demás y queda fuera.',
  'gains.otherWater': '{name} navegó en otras aguas y queda fuera.',
  'gains.neverTogether':
    'Estos barcos estuvieron en las mismas aguas, pero no a la vez, así que no hay nada que comparar.',
  'gains.neverNear':
    'Estos barcos no navegaron en las mismas aguas, así que no hay nada que comparar.',
  'gains.clockOut':
    'El reloj de {name} parece ir {hours} h {ahead, select, true {adelantado} other {atrasado}} respecto a los demás, así que se han ajustado sus horas.',
  'gains.noWind':
    'Sin una ceñida que revele el viento, estos tracks no muestran regatas ni velocidades que comparar.',
  'gains.twoWinds':
    'Dos vientos encajan con estos tracks, así que aún no se compara nada.',
  'gains.noRace':
    'No se ha encontrado ninguna regata que estos barcos corrieran juntos.',
  'gains.gained': '{name} ganó {seconds} s {where}: {parts}.',
  'gains.gainedBut':
    '{name} ganó {seconds} s {where}: {parts}, pero perdió {against}.',
  'gains.gainedOnFleet':
    '{name} {won, select, true {ganó {seconds} s al} other {perdió {seconds} s con el}} centro de la flota {where}: {parts}.',
  'gains.gainedOnFleetBut':
    '{name} {won, select, true {ganó {seconds} s al} other {perdió {seconds} s con el}} centro de la flota {where}: {parts}, pero {won, select, true {perdió} other {ganó}} {against}.',
  'gains.level': 'No hubo diferencia {where}.',
  'gains.unfinished':
    'El track de {name} deja el recorrido tras la baliza {mark}, así que la comparación acaba ahí.',
  'gains.lastLegInDoubt':
    'Estos tracks no muestran la llegada, así que el último tramo puede ser la vuelta a puerto y no se cuenta.',
  'gains.on.beat':
    '{number, plural, =0 {en la ceñida} =1 {en la primera ceñida} =2 {en la segunda ceñida} =3 {en la tercera ceñida} other {en la #.ª ceñida}}',
  'gains.on.reach':
    '{number, plural, =0 {en el través} =1 {en el primer través} =2 {en el segundo través} =3 {en el tercer través} other {en el #.º través}}',
  'gains.on.run':
    '{number, plural, =0 {en la popa} =1 {en la primera popa} =2 {en la segunda popa} =3 {en la tercera popa} other {en la #.ª popa}}',
  'gains.on.race': 'en toda la regata',
  'gains.by.speed': '{seconds} s en velocidad',
  'gains.by.manoeuvres':
    '{seconds} s en {kind, select, beat {viradas} run {trasluchadas} other {maniobras}}',
  'gains.by.route':
    '{seconds} s por recorrer {won, select, true {menos} other {más}} distancia',
  'gains.by.wholeRoute': '{seconds} s en la ruta elegida',
  'gains.by.unknown': 'faltan posiciones para decir cómo',
  'gains.by.start': '{seconds} s en la salida',
  'gains.by.overstanding':
    '{seconds} s {won, select, true {en la layline} other {por pasarse de la layline}}',
  'gains.by.angle':
    '{seconds} s por ir más {higher, select, true {alto} other {bajo}}',
  'gains.by.side':
    '{seconds} s por {side, select, left {ir por la izquierda} right {ir por la derecha} other {quedarse más al centro}}',
  'gains.by.runSide':
    '{seconds} s por ir por la {side, select, left {izquierda} other {derecha}} (mirando a barlovento)',
  'gains.lineUp':
    'En paralelo {pointOfSail, select, upwind {en ceñida} reach {de través} other {en popa}} durante {durationS}: {parts}.',
  'gains.lineUp.faster': '{name} anduvo {byKn} más',
  'gains.lineUp.higher': '{name} orzó {degrees}° más',
  'gains.lineUp.lower': '{name} arribó {degrees}° más',
  'gains.lineUp.sameSpeed': 'sin diferencia clara de velocidad',
  'gains.lineUp.sameHeight': 'sin diferencia clara de ángulo',
  'gains.noLineUp':
    'Estos dos no navegaron en paralelo en la misma amura el tiempo suficiente para comparar su velocidad.',
  'gains.places': 'Puesto, de {boats}, en cada baliza: {places}.',
  'gains.finishPlace':
    'En la llegada, según el GPS: en torno al puesto {place}.',
  'gains.startFront':
    'En primera fila tras la salida, con {sogKn} en la señal frente a {fleetKn} de la flota.',
  'gains.startBehind':
    'Unos {seconds} s por detrás de la primera fila tras la salida, con {sogKn} en la señal frente a {fleetKn} de la flota.',
  'gains.sidePaid':
    'La {side, select, left {izquierda} other {derecha}}{kind, select, run { (mirando a barlovento)} other {}} pagó {where}, por unos {seconds} s.',
  'finding.distance':
    '{distanceNm} de recorrido, con una velocidad máxima de {maxSogKn}.',
  'finding.average': 'Media de {sogKn} a vela.',
  'finding.tooShort': 'Este track es demasiado corto para analizarlo.',
  'finding.sparse':
    'Con solo una posición cada {minutes, plural, one {minuto} other {# minutos}}, más o menos, pueden perderse tramos cortos y sus viradas, y la distancia se queda corta.',
  'finding.atRest':
    'El barco apenas se movió, así que no hay nada que analizar.',
  'finding.motored':
    'Marcado como motor o remolque, y fuera de viradas, tramos y velocidad máxima: {durationS}.',
  'finding.allMotored':
    'Todo está marcado como motor o remolque, así que no hay viradas ni tramos.',
  'finding.noBeat':
    'Sin una ceñida de la que deducir el viento, este track no muestra viradas, tramos ni VMG.',
  'finding.twoWinds':
    'Dos vientos encajan con este track, así que no se muestran viradas, tramos ni VMG.',
  'finding.noTacks': 'Sin viradas.',
  'finding.tacks': '{count, plural, one {# virada} other {# viradas}}.',
  'finding.tacksCost':
    '{count, plural, one {# virada} other {# viradas}}, con una pérdida de {cheap, select, true {menos de} other {unos}} {lossM}{count, plural, =1 {} other { de media cada una}}.',
  'finding.tacksSomeCost':
    '{count, plural, one {# virada} other {# viradas}}. Las {measured} que se pudieron medir costaron de media {cheap, select, true {menos de} other {unos}} {lossM} cada una.',
  'finding.worstTack': 'La peor ({turnAt}) costó {lossM}.',
  'finding.slowTack':
    'Una que no se pudo medir ({turnAt}) tardó {recoveryS} en recuperar la velocidad.',
  'finding.quickTacks':
    '{count, plural, one {# virada rápida, demasiado cerca de otra para medirla} other {# viradas rápidas, demasiado seguidas para medirlas}}.',
  'finding.fasterSide':
    'En ceñida, {side, select, port {babor} other {estribor}} fue más rápido en {wins} de {pairs} pares de bordos seguidos, con {fastKn} de media frente a {slowKn}. Una corriente cruzada haría lo mismo.',
  'finding.unevenSides':
    'En ceñida, la velocidad media es mayor con amura a {side, select, port {babor} other {estribor}}, pero el viento o la corriente podrían explicarlo.',
  'finding.evenSides':
    'En ceñida, hay poca diferencia de velocidad entre las amuras.',
  'finding.startLate':
    '{seconds} s de retraso en la salida: a {distanceM} de la línea en la señal, a {sogKn}.',
  'finding.startOnTime':
    'En la línea con la señal, hasta donde precisa el GPS, a {sogKn}.',
  'finding.startOver': 'Unos {distanceM} fuera de línea en la señal.',
  'finding.startBehind': 'A {distanceM} de la línea en la señal.',
  'finding.race.late':
    'Salida con {seconds} s de retraso: a {distanceM} de la línea en la señal.',
  'finding.race.wentBack':
    '{distanceM} fuera de línea en la señal. Volver costó unos {seconds} s.',
  'finding.race.slowStart':
    'Salida lenta: {sogKn} en la señal, frente a {fullKn} ya con arrancada. Unos {seconds} s.',
  'finding.race.behindFleet':
    'Unos {seconds} s por detrás de la primera fila en la salida.',
  'finding.race.wrongEnd':
    'La línea favorecía al {end, select, pin {pin} other {comité}}. Salir lejos de él costó {gaveAwayM}, unos {seconds} s.',
  'finding.race.overstood':
    'Layline sobrepasada en {distanceM} en la ceñida {nth}: unos {seconds} s.',
  'finding.race.wrongSide':
    'En la ceñida {nth} el barco estaba a la {side, select, left {izquierda} other {derecha}} cuando su viento roló unos {degrees}° a la {side, select, left {derecha} other {izquierda}}. Si roló así en todo el campo, un barco por el centro le ganó unos {seconds} s.',
  'finding.race.otherSidePaid':
    'La {side, select, left {izquierda} other {derecha}} pagó {leg, select, beat {en la ceñida} run {en la popa} other {en el través}} {nth}. No ir por allí costó unos {seconds} s.',
  'finding.race.slowTacks':
    'Viradas lentas: {count} perdieron {each} s de media. Bajar a {good} s ahorraría unos {seconds} s.',
  'finding.race.slowGybes':
    'Trasluchadas lentas: {count} perdieron {each} s de media. Bajar a {good} s ahorraría unos {seconds} s.',
  'finding.race.badTack':
    'Una virada lenta, a las {turnAt}, costó unos {seconds} s más de lo habitual.',
  'finding.race.badGybe':
    'Una trasluchada lenta, a las {turnAt}, costó unos {seconds} s más de lo habitual.',
  'finding.race.slowRounding':
    'Una toma lenta de la baliza {mark}, cayendo a {minKn}, costó unos {seconds} s.',
  'finding.race.penalty':
    '{turns, plural, =1 {Un giro de penalización} other {# giros de penalización}} {leg, select, beat {en la ceñida} run {en la popa} other {en el través}} {nth}: unos {seconds} s.',
  'finding.race.capsize':
    'Lo que parece un vuelco {leg, select, beat {en la ceñida} run {en la popa} other {en el través}} {nth} costó unos {seconds} s.',
  'finding.race.stop':
    'Un parón {leg, select, beat {en la ceñida} run {en la popa} other {en el través}} {nth}, de {usualKn} a {minKn}, costó unos {seconds} s.',
  'finding.race.noCosts':
    'Este track no muestra ningún error caro.{startSeen, select, true {} other { La salida no se valora: hacen falta su señal y su línea, o la flota.}}',
  'finding.race.unjudged':
    'El track no muestra la llegada. El último tramo puede ser la vuelta a puerto, así que no se valora.',
  'finding.race.rightSide':
    'En la ceñida {nth} el barco estaba a la {side, select, left {izquierda} other {derecha}} cuando su viento roló unos {degrees}° hacia ese lado. Si roló así en todo el campo, ganó unos {seconds} s a un barco por el centro.',
  'finding.race.sidePaid':
    'Por la {side, select, left {izquierda} other {derecha}} {leg, select, beat {en la ceñida} run {en la popa} other {en el través}} {nth}, el lado que pagó unos {seconds} s.',
  'finding.race.goodStart':
    'Buena salida: en la línea a {seconds} s o menos de la señal, a {sogKn}.',
  'finding.race.frontRow': 'Buena salida, en primera fila.',
  'finding.race.goodTacks':
    'Buenas viradas, perdiendo {cheap, select, true {menos de} other {alrededor de}} {seconds} s en cada una.',
  'finding.race.goodGybes':
    'Buenas trasluchadas, perdiendo {cheap, select, true {menos de} other {alrededor de}} {seconds} s en cada una.',
  'finding.race.goodRoundings':
    'Tomas de baliza limpias: el barco mantuvo la velocidad en todas.',
  'finding.race.goodLaylines': 'Buenas laylines: ninguna se sobrepasó.',
  'finding.race.fastestLeg':
    'El tramo más rápido: {leg, select, beat {ceñida} run {popa} other {través}} {nth}, a una media de {sogKn}.',
  'finding.race.places':
    'De {boats} barcos con track, {first}.º en la primera baliza y {last}.º en la llegada.',
  'finding.practise.start':
    'Tiempo y distancia: elegir una boya y llegar a ella a toda velocidad al acabar una cuenta atrás.',
  'finding.practise.lineBias':
    'Leer la línea: aproarse sobre ella y ver a qué extremo apunta más la proa.',
  'finding.practise.layline':
    'Laylines: tomarlas tarde, cerca de la baliza, donde es fácil calcularlas.',
  'finding.practise.side':
    'Elegir lado: seguir el viento antes de la salida y, ante la duda, quedarse cerca del centro.',
  'finding.practise.tacks':
    'Viradas: diez seguidas, recuperando toda la velocidad antes de la siguiente.',
  'finding.practise.gybes':
    'Trasluchadas: diez seguidas, con las velas siempre portando.',
  'finding.practise.rounding':
    'Tomas de baliza: prepararlas pronto, entrar abierto y salir cerrado.',
  'finding.practise.penalty':
    'Evitar infracciones: anticipar cruces y balizas, y ensayar giros rápidos.',
  'finding.practise.capsize':
    'Mantener el barco plano en rachas y maniobras, y adrizarlo rápido.',
  'finding.practise.stop':
    'Volver a arrancar: arribar, amollar y ganar velocidad antes de orzar.',
  'finding.practise.speed': 'Velocidad junto a otro barco.',
  'finding.race.stayedOver':
    'Unos {distanceM} fuera de línea en la señal, y el track no muestra que volviera.',
  'finding.wind.entered': 'Viento del {fromDeg}, según lo introducido.',
  'finding.wind.instruments':
    'Viento del {fromDeg} de media, según los instrumentos.',
  'finding.wind.fleet':
    'Viento de unos {fromDeg}, estimado con los tracks de la flota.',
  'finding.wind.track': 'Viento de unos {fromDeg}, estimado con el track.',
  'finding.windTrend':
    'Roló unos {degrees}° a la {direction, select, left {izquierda} other {derecha}}, del {firstDeg} al {lastDeg}, {oscillated, select, true {con oscilaciones} other {sin oscilación clara}}.',
  'finding.windWandered':
    'Varió entre unos {leftDeg} y {rightDeg}{oscillated, select, true {, con oscilaciones} other {}}.',
  'finding.windHeld':
    '{oscillated, select, true {Osciló, sin tendencia clara.} other {No mostró tendencia ni oscilación claras.}}',
  'finding.windShifted':
    'Roló unos {degrees}° a la {direction, select, left {izquierda} other {derecha}} hacia las {shiftAt} y se mantuvo así el resto de esa ceñida.',
  'finding.windVariable': 'Fue muy variable, así que una sola cifra dice poco.',
  'finding.shift':
    'La rolada suelta más brusca ({shiftAt}) fue de unos {degrees}° a la {direction, select, left {izquierda} other {derecha}}, {effect, select, lift {a favor} other {en contra}}.',
  'finding.breezeEntered': 'Intensidad de {meanWindKn}, según lo introducido.',
  'finding.breezeMeasured':
    'Intensidad media de {meanWindKn}, según los instrumentos.',
  'finding.breezeTrend':
    '{built, select, true {Subió} other {Bajó}} de unos {firstWindKn} a {lastWindKn}.',
  'finding.current':
    'Una corriente de unos {setKn} iba hacia el {towardsDeg}, según la corredera y el compás.',
  'finding.gybes':
    '{count, plural, one {# trasluchada} other {# trasluchadas}}.',
  'finding.gybesCost':
    '{count, plural, one {# trasluchada} other {# trasluchadas}}, con una pérdida de {cheap, select, true {menos de} other {unos}} {lossM}{count, plural, =1 {} other { de media cada una}}.',
  'finding.gybesSomeCost':
    '{count, plural, one {# trasluchada} other {# trasluchadas}}. Las {measured} que se pudieron medir costaron de media {cheap, select, true {menos de} other {unos}} {lossM} cada una.',
  'finding.tackingAngle':
    'En ceñida, {degrees}° entre amuras de media, ganando barlovento a {vmgKn}.',

  'format.knots': 'kn',
  'format.nauticalMiles': 'MN',
  'format.kilometresPerHour': 'km/h',
  'format.kilometres': 'km',
  'format.milesPerHour': 'mph',
  'format.miles': 'mi',
  'format.metres': '{value} m',
  'format.seconds': '{seconds} s',
  'format.minutes': '{minutes} min',
  'format.hoursMinutes': '{hours} h {minutes} min',
  'format.daysHours': '{days} d {hours} h',
  'format.localTime': '{time}, hora local',

  'forms.required': 'Rellena este campo.',
  'forms.tooShort':
    'Usa al menos {min, plural, one {# carácter} other {# caracteres}}.',
  'forms.tooLong':
    'Usa como máximo {max, plural, one {# carácter} other {# caracteres}}.',
  'forms.notEmail': 'Introduce un correo válido.',
  'forms.notNumber': 'Introduce un número.',
  'forms.tooSmall': 'Introduce {min, number} o más.',
  'forms.tooLarge': 'Introduce {max, number} o menos.',
  'forms.discard.title': '¿Descartar los cambios?',
  'forms.discard.confirm': 'Descartar',
  'forms.discard.cancel': 'Seguir editando',

  'gps.recordingTitle': 'Grabando tu navegación',
  'gps.recordingText': 'La grabación continúa con la pantalla bloqueada.',
  'gps.watchingTitle': 'Mostrando tu posición',
  'gps.watchingText': 'No se está grabando nada.',

  'hud.cog': 'COG',
  'hud.sog': 'SOG',
  'hud.trip': 'Distancia',

  'live.chart': 'La flota',
  'live.reconnecting': 'Se ha perdido la conexión. Reconectando…',
  'live.none.scheduled':
    'La regata aún no está en directo. Los barcos aparecerán aquí solos.',
  'live.none.live': 'Aún no se ha unido ningún barco. Aparecerán aquí solos.',
  'live.none.finished': 'No se siguió a ningún barco en esta regata.',
  'live.toGun': 'Salida en {time}',
  'live.silentBoat': '{sailNumber}, sin señal',

  'company.compare': 'Comparar',
  'company.comparing':
    'Comparando {count, plural, one {# barco} other {# barcos}}',
  'company.myBoat': 'Mi barco',
  'company.one': '{first} también navegó aquí',
  'company.two': '{first} y {second} también navegaron aquí',
  'company.more':
    '{first}, {second} y {count, plural, one {# más} other {# más}} también navegaron aquí',

  'compare.none': 'No hay tracks que comparar.',
  'compare.alone': 'No hay otro barco con el que comparar.',
  'compare.loading': 'Abriendo los tracks',
  'compare.unreached':
    '{count, plural, one {No se ha podido abrir # track, que queda fuera.} other {No se han podido abrir # tracks, que quedan fuera.}}',
  'compare.withdrawn':
    '{count, plural, one {# track ya no está disponible.} other {# tracks ya no están disponibles.}}',
  'compare.boat': 'Barco',
  'compare.rival': 'Comparado con',
  'compare.versus': 'vs',
  'compare.placed': '{place}.º de {count}, según el GPS',
  'compare.middle': 'Mitad de la flota',
  'compare.raceTime': 'En regata',
  'compare.toGun': 'Para la señal',
  'compare.ahead': 'Ventaja',
  'compare.behind': 'Retraso',
  'compare.gap': 'Diferencia',
  'compare.rate': 'Velocidad de la repetición: {rate}×',
  'compare.inSeconds': 'segundos ganados',
  'compare.fleet': 'Flota',
  'compare.speed': 'Velocidad',
  'compare.route': 'Ruta',
  'compare.manoeuvres': 'Maniobras',
  'compare.total': 'Total',
  'compare.legs': 'Tramo a tramo',
  'compare.inFleet': 'En la flota de {count}',
  'compare.sideBySide': 'En paralelo',
  'compare.pickRival':
    'Compara con un solo barco para ver quién fue más rápido y quién ciñó más.',
  'compare.order': 'En el agua',
  'compare.boats': 'Barcos',
  'compare.followHint': 'Toca un barco para seguirlo',
  'compare.showBoats': 'Mostrar los {count}',
  'compare.offCourse': 'Dejó el recorrido',
  'compare.method':
    'La ruta incluye la salida. La señal, las balizas y el coste de una maniobra se leen de todos los barcos juntos, así que pueden diferir del análisis de un solo barco.',

  'otherBoats.title': 'Comparar barcos',
  'otherBoats.hint': 'Tracks de otros, desde archivos',
  'otherBoats.empty':
    'Elige a la vez un archivo por barco para ver quién ganó dónde. Los barcos de otros se quedan en este dispositivo, fuera de tu temporada y de tu muro.',
  'otherBoats.pick': 'Elegir archivos',
  'otherBoats.count': '{count, plural, one {# barco} other {# barcos}}',
  'otherBoats.withMine': 'Con tu navegación',
  'otherBoats.edit': 'Nombrar o eliminar barcos',
  'otherBoats.name': 'Barco {number}',
  'otherBoats.menu': 'Más opciones: {name}',
  'otherBoats.claim': 'Este barco es el mío',
  'otherBoats.claimed': 'Ya está entre tus navegaciones.',
  'otherBoats.deleteAll': 'Eliminar estos barcos',
  'otherBoats.delete.title':
    '{count, plural, one {¿Eliminar este barco?} other {¿Eliminar estos # barcos?}}',
  'otherBoats.delete.message':
    'Los tracks se borran de este dispositivo. Tus navegaciones se quedan.',

  'location.unasked': 'Sailtrack necesita tu ubicación para seguir el barco.',
  'location.refused':
    'Sailtrack no tiene acceso a tu ubicación y no puede seguir el barco. Permítelo en Ajustes.',
  'location.refusedInBrowser':
    'Este navegador bloquea tu ubicación y Sailtrack no puede seguir el barco. Permítela en los ajustes del sitio.',
  'location.approximate':
    'La ubicación aproximada no basta para mostrar una virada. Activa la Ubicación exacta en Ajustes.',
  'location.switchedOff':
    'La ubicación está desactivada en este teléfono y Sailtrack no puede seguir el barco. Actívala en Ajustes.',
  'location.failed': 'El GPS no se ha iniciado.',
  'location.allow': 'Permitir ubicación',
  'location.openSettings': 'Abrir Ajustes',

  'map.name': 'Carta',
  'map.unavailableOffline': 'Carta no disponible sin conexión',
  'map.unavailable': 'Carta no disponible: el servidor no responde',
  'map.scale': 'Escala: {length}',

  'navigation.sail': 'Navegar',
  'navigation.chart': 'Carta',
  'navigation.feed': 'Muro',
  'navigation.clubs': 'Clubes',
  'navigation.profile': 'Perfil',
  'navigation.crashed':
    'No se ha podido mostrar esta pantalla. Tus navegaciones están a salvo.',
  'navigation.openElsewhere':
    'Sailtrack está abierto en otra pestaña de este navegador.',
  'navigation.useHere': 'Usar aquí',

  'notForNavigation.title': 'No válido para la navegación',
  'notForNavigation.body':
    'Sailtrack no sustituye a las cartas oficiales ni a los equipos de navegación. Su carta puede ser errónea o estar desactualizada, y un teléfono puede perder la posición o quedarse sin batería. El patrón sigue siendo responsable del barco y de su tripulación.',

  'photoField.photo': 'Foto',
  'photoField.add': 'Añadir foto',
  'photoField.change': 'Cambiar foto',
  'photoField.remove': 'Quitar foto',

  'photos.covered': 'Toca para ver la foto',
  'photos.missing': 'No se ha podido cargar la foto',

  'photoViewer.title': 'Foto',
  'photoViewer.previous': 'Foto anterior',
  'photoViewer.next': 'Foto siguiente',

  'pickStretch.hint': 'Arrastra cada extremo por la gráfica de velocidad.',
  'pickStretch.from': 'Desde',
  'pickStretch.to': 'Hasta',

  'posts.type.photo': 'Foto',
  'posts.type.training': 'Entreno',
  'posts.type.race': 'Regata',
  'posts.justNow': 'ahora mismo',
  'posts.minutesAgo': 'hace {minutes} min',
  'posts.hoursAgo': 'hace {hours} h',
  'posts.daysAgo': '{days, plural, one {hace # día} other {hace # días}}',
  'posts.menu': 'Más opciones de esta publicación',
  'posts.menuTitle': 'Publicación de {name}',
  'posts.photo': 'Foto {number} de {count}',
  'posts.more': 'Leer más',
  'posts.audience.private': 'Solo tú',
  'posts.audience.followers': 'Seguidores',
  'posts.delete.title': '¿Eliminar esta publicación?',
  'posts.delete.keepsSail': 'La navegación se conserva.',
  'posts.cheer': 'Aplaudir',
  'posts.cheered': 'Aplaudido',
  'posts.cheers': '{count, plural, one {# aplauso} other {# aplausos}}',
  'posts.comments':
    '{count, plural, =0 {Comentar} one {# comentario} other {# comentarios}}',
  'posts.comments.turnOff': 'Desactivar comentarios',
  'posts.comments.turnOn': 'Activar comentarios',
  'comments.title': 'Comentarios',
  'comments.empty': 'Aún no hay comentarios.',
  'comments.empty.sail':
    'Aún no hay comentarios. Para hablar de un momento, abre la navegación y comenta desde allí.',
  'comments.earlier': 'Mostrar comentarios anteriores',
  'comments.write': 'Escribe un comentario',
  'comments.send': 'Enviar',
  'comments.all': 'Ver todos',
  'comments.pin': 'Comentar el momento {time}',
  'comments.pinnedTo': 'En el momento {time}',
  'comments.unpin': 'Quitar el momento',
  'comments.show': 'Ver {time} en el track',
  'comments.menu': 'Comentario de {name}',
  'comments.delete': '¿Eliminar este comentario?',
  'cheerers.title': 'Aplausos',
  'cheerers.empty': 'Aún no hay aplausos.',
  'inbox.title': 'Notificaciones',
  'inbox.bell':
    '{count, plural, =0 {Notificaciones} other {Notificaciones, # sin leer}}',
  'inbox.new': 'Nuevas',
  'inbox.earlier': 'Anteriores',
  'inbox.decline': 'Rechazar',
  'inbox.empty':
    'Los aplausos, los comentarios y los nuevos seguidores aparecen aquí.',
  'inbox.settings': 'Elegir notificaciones',
  'inbox.settings.hint':
    'Lo que desactives no llega ni a la lista ni al teléfono.',
  'inbox.kind.cheer': 'Aplausos',
  'inbox.kind.comment': 'Comentarios',
  'inbox.kind.follow': 'Nuevos seguidores',
  'inbox.kind.request': 'Solicitudes de seguimiento',
  'inbox.kind.crew': 'Alta en una tripulación',
  'inbox.kind.entry': 'Inscripciones aceptadas o rechazadas',
  'inbox.kind.results': 'Resultados publicados',
  'inbox.kind.nearby': 'Quién navegó en las mismas aguas',

  'privacy.section': 'Privacidad',
  'privacy.zone': 'Zona de privacidad',
  'privacy.zones': 'Zonas de privacidad',
  'privacy.count': '{count, plural, =0 {Ninguna} one {# zona} other {# zonas}}',
  'privacy.home': 'Puerto base',
  'privacy.add': 'Añadir una zona',
  'privacy.name': 'Nombre',
  'privacy.about':
    'Ten una zona allí donde esté tu barco, hasta {max}. Solo tú ves esta lista.',
  'privacy.full': 'Ya tienes las {max} zonas. Quita una para añadir otra.',
  'privacy.zoomIn': 'Toca cerca de tu puerto para acercarte.',
  'privacy.unplaced': 'Coloca primero la zona en la carta.',
  'privacy.unseen':
    'Comprueba en la carta que el círculo cubre tu amarre y guarda de nuevo.',
  'privacy.zone.hint': 'Ocultan dónde está tu barco en todo lo que compartes',
  'privacy.zone.none': 'Ninguna',
  'privacy.approval': 'Aprobar nuevos seguidores',
  'privacy.approval.hint': 'Hay que pedirte permiso para seguirte.',
  'privacy.matching': 'Encontrar otros barcos en mis aguas',
  'privacy.matching.hint':
    'Quien también lo active verá tus navegaciones públicas del mismo lugar y hora que las suyas, y tú verás las suyas.',
  'privacy.chart': 'Carta de la zona de privacidad',
  'privacy.centre': 'Centro de la zona',
  'privacy.pick': 'Toca la carta en tu amarre para colocar la zona.',
  'privacy.fromSail': 'Centrar donde empecé la última vez',
  'privacy.fromGps': 'Centrar donde estoy ahora',
  'privacy.radius': 'Radio',
  'privacy.smaller': 'Zona más pequeña',
  'privacy.larger': 'Zona más grande',
  'privacy.preview':
    'Toca para mover la zona. Solo tú ves las partes punteadas.',
  'privacy.explanation':
    'Nadie más ve tus tracks dentro de la zona, ni los antiguos ni los nuevos. El corte cae algo fuera del círculo y descentrado, para que los extremos no señalen tu amarre.',
  'privacy.moved.title': '¿Y el lugar anterior?',
  'privacy.moved.keep': 'Mantenerlo oculto',
  'privacy.moved.keep.hint': 'Pasa a ser una zona aparte.',
  'privacy.moved.show': 'Dejar de ocultarlo',
  'privacy.moved.name': '{name} (anterior)',
  'privacy.remove': 'Quitar la zona',
  'privacy.remove.title': '¿Quitar la zona «{name}»?',
  'privacy.remove.message':
    'Todas las navegaciones que has compartido mostrarán exactamente por dónde pasaron allí.',
  'privacy.remove.confirm': 'Quitar',

  'privacyStatus.title': 'Lo que ven los demás',
  'privacyStatus.empty':
    'No hay nada pendiente. El servidor tiene todos tus cambios de privacidad.',
  'privacyStatus.waiting': 'Aún sin efecto',
  'privacyStatus.change.block': 'Bloquear',
  'privacyStatus.change.unblock': 'Desbloquear',
  'privacyStatus.change.approve': 'Aprobar a un seguidor',
  'privacyStatus.change.remove': 'Quitar a un seguidor',
  'privacyStatus.change.approval': 'Cambiar la aprobación de nuevos seguidores',
  'privacyStatus.change.matching': 'Cambiar si encuentras otros barcos',
  'privacyStatus.change.zone': 'Fijar una zona de privacidad',
  'privacyStatus.change.zoneDeletion': 'Quitar una zona de privacidad',
  'privacyStatus.change.visibility': 'Cambiar quién ve una navegación',
  'privacyStatus.change.trim': 'Recortar una navegación',
  'privacyStatus.change.sailDeletion': 'Eliminar una navegación',
  'privacyStatus.change.postVisibility': 'Cambiar quién ve una publicación',
  'privacyStatus.change.postDeletion': 'Eliminar una publicación',
  'privacyStatus.held': 'Oculto desde una restauración',
  'privacyStatus.held.body':
    'El servidor ha vuelto a como estaba el {backedUpAt}. Lo que ocultaste, eliminaste o bloqueaste después puede haber vuelto. Revisa lo siguiente y vuelve a mostrar tu cuenta.',
  'privacyStatus.raceTracks': 'Tracks en regatas',
  'privacyStatus.settings': 'Zonas de privacidad y bloqueos',
  'privacyStatus.release': 'Volver a mostrar mi cuenta',
  'privacyStatus.release.blocked':
    'Los cambios de abajo deben llegar antes al servidor.',
  'privacyStatus.release.title': '¿Lo has revisado todo?',
  'privacyStatus.release.message':
    'Los demás verán tus navegaciones, publicaciones y tracks en regatas tal como están ahora.',
  'privacyStatus.release.confirm': 'Mostrar',

  'profile.edit': 'Editar perfil',
  'profile.name': 'Nombre',
  'profile.name.hint': 'Los demás navegantes ven tu nombre y tu foto.',
  'profile.noBoats': 'Añade tu barco para tener tripulación y checklist.',
  'profile.noPosts': 'Comparte una foto, un entreno o una regata.',
  'profile.post': 'Escribir una publicación',

  'push.channel': 'Recordatorios y novedades',
  'push.eventSoon': 'Hora de salida: {time}.',
  'push.accepted': 'Se ha aceptado la inscripción de {boat}.',
  'push.follower': '{name} ha empezado a seguirte',
  'push.declined': 'La inscripción de {boat} ha sido rechazada.',
  'push.results': 'Se han publicado los resultados.',
  'push.cheer':
    '{others, plural, =0 {{name} ha aplaudido tu publicación} one {{name} y # persona más han aplaudido tu publicación} other {{name} y # personas más han aplaudido tu publicación}}',
  'push.comment': '{name} ha comentado',
  'push.request': '{name} quiere seguirte',
  'push.crew': '{name} te ha añadido a una tripulación',
  'push.nearby': '{name} también navegó aquí',

  'race.status.scheduled': 'Programada',
  'race.status.live': 'En directo',
  'race.status.finished': 'Terminada',
  'race.status.official': 'Oficial',
  'race.registration.pending': 'Pendiente de aceptación',
  'race.registration.accepted': 'Aceptada',
  'race.registration.withdrawn': 'Anulada',
  'race.code.DNF': 'No terminó',
  'race.code.DNS': 'No salió',
  'race.code.OCS': 'Fuera de línea en la salida',
  'race.event': 'Evento',
  'race.noEvent': 'Sin evento',
  'race.course': 'Recorrido',
  'race.start': 'Salida',
  'race.finish': 'Llegada',
  'race.onTheWater': 'Clasificación en tiempo real, sin compensar',
  'race.official': 'Resultados oficiales',
  'race.noSignal': 'Sin señal',
  'race.positionPrivate': 'Posición privada',
  'race.retired': 'Retirado',
  'race.finished': 'Ha llegado',
  'race.toMark': 'A la baliza {number}',
  'race.toFinish': 'A la llegada',
  'race.unnumbered': 'Sin número de vela',
  'race.formerEntry': 'Exparticipante',
  'race.banner.sending': 'Enviando tu posición a {event}',
  'race.banner.connecting':
    'Conectando con {event}. Las posiciones se enviarán cuando haya cobertura.',
  'race.banner.boatInUse':
    'Otro teléfono está enviando por este barco. Este lo relevará si deja de enviar.',
  'race.banner.privacyPending':
    'No se envía nada a {event} hasta que tu cambio de privacidad llegue al servidor.',
  'race.banner.heldBack':
    'Puede que estés cerca de un amarre, así que {event} recibirá tu posición cuando sigas navegando.',
  'race.banner.paused':
    'No se envía nada a {event} mientras la grabación está en pausa.',
  'race.berth.hidden':
    'Una nueva zona de privacidad oculta dónde estuvo parado tu barco.',
  'race.berth.show': 'Mostrar',
  'race.berth.title': '¿Mostrar este lugar?',
  'race.berth.message':
    'Se elimina la zona. Cualquiera con sesión iniciada verá este lugar exacto, en directo y en la repetición.',
  'race.leave': 'Dejar la regata',
  'race.retire': 'Retirarse',
  'race.retire.hint':
    'El barco pasa al final de la clasificación. La grabación continúa.',
  'race.stopSending': 'Solo dejar de enviar',
  'race.stopSending.hint':
    'Otro teléfono a bordo puede tomar el relevo. La grabación continúa.',
  'race.retire.untold':
    'El envío se ha detenido, pero el servidor no responde. Avisa al comité de regatas de tu retirada.',
  'race.join': 'Unirse como barco',
  'race.join.which': '¿En qué barco vas?',
  'race.join.title': '¿Enviar tu posición?',
  'race.join.message':
    'Se inicia la grabación y se envía tu posición cada 5 segundos. Cualquiera con sesión iniciada verá el barco, en directo y en la repetición, sea cual sea la visibilidad de la navegación.',
  'race.join.messageInZone':
    'Se inicia la grabación y se envía tu posición cada 5 segundos. Cualquiera con sesión iniciada verá el barco, en directo y en la repetición, sea cual sea la visibilidad de la navegación.\n\nParte del recorrido está en tu zona de privacidad. Allí el barco aparece como «posición privada», pero los demás ven cuándo monta una baliza o llega.',
  'race.join.confirm': 'Unirse',
  'race.join.noLocation':
    'Sailtrack necesita tu ubicación exacta para unirte a una regata. Permítela en la pestaña Navegar.',
  'race.join.unsaved':
    'Guarda o descarta antes tu última grabación, en la pestaña Navegar.',
  'race.behind': '{distance} por detrás',

  'record.record': 'Grabar',
  'record.promise': 'Funciona con la pantalla bloqueada y sin cobertura.',
  'record.promiseInBrowser': 'En un navegador, mantén esta pestaña delante.',
  'record.why.title': 'Sailtrack necesita tu ubicación',
  'record.why.message':
    'Dibuja tu track con el GPS, desde Grabar hasta Parar, también con la pantalla bloqueada. Una navegación es privada salvo que la compartas.',
  'record.why.confirm': 'Continuar',
  'record.pause': 'Pausa',
  'record.resume': 'Reanudar',
  'record.stop': 'Parar',
  'record.time': 'Tiempo',
  'record.distance': 'Distancia',
  'record.sog': 'Velocidad (SOG)',
  'record.cog': 'Rumbo (COG)',
  'record.trackSoFar': 'Tu track hasta ahora',
  'record.waitingForGps':
    'Esperando al GPS. Necesita ver el cielo sin obstáculos.',
  'record.interrupted':
    'El teléfono cerró Sailtrack mientras grababa. Tu track hasta entonces está a salvo: reanúdalo, o para y guarda.',
  'record.keptForAccount':
    'Esta grabación se conserva en el teléfono. Para guardarla, inicia sesión con la cuenta que la empezó.',
  'record.gps.searching': 'Sin señal GPS',
  'record.gps.poor': 'GPS débil para grabar',
  'record.gps.accuracy': 'GPS ±{accuracy}',
  'record.mySails': 'Mis navegaciones',
  'record.empty':
    'Aún no hay navegaciones. Graba una o trae un track de otro dispositivo.',
  'record.trySample': 'Probar con un ejemplo',
  'record.sample': 'Ejemplo simulado',
  'record.import': 'Importar un track',
  'import.reading': 'Leyendo {name}: {share, number, percent}',
  'import.analysing': 'Analizando {name}',
  'import.failed': 'No se ha podido importar {name}',
  'import.added':
    '{count, plural, one {# navegación importada.} other {# navegaciones importadas.}}',
  'import.addedAndTrimmed':
    '{count, plural, one {# navegación importada.} other {# navegaciones importadas.}} Se ha recortado un viaje por carretera; puedes recuperarlo en Editar.',
  'import.skipped':
    '{count, plural, one {Se ha omitido # archivo} other {Se han omitido # archivos}}',
  'import.clock.question': '¿Cuándo empezó esta navegación, en hora local?',
  'import.clock.noZone.other':
    'El archivo no indica la zona horaria. Sus horas son locales.',
  'import.clock.noZone.written': 'Sus horas son UTC.',
  'import.clock.rollover.other':
    'Un GPS antiguo puede ir 1024 semanas atrasado.',
  'import.clock.rollover.written': 'Tal como figura en el archivo.',
  'import.clock.unset': 'Este archivo no tiene la fecha real',
  'import.clock.unset.why':
    'El reloj del dispositivo no estaba en hora. Indica cuándo empezó la navegación y lo demás se ajusta.',
  'import.clock.unset.give': 'Indicar la fecha',
  'import.known':
    '{count, plural, one {Ya tienes esta navegación.} other {Ya tienes estas # navegaciones.}}',
  'import.unreadable': 'No se ha podido abrir.',
  'import.mine.question': '¿Cuál es tu barco?',
  'import.mine.none': 'Ninguno',
  'import.mine.hint':
    'Los barcos de otros se quedan en este dispositivo, fuera de tu temporada y de tu muro.',
  'setClock.title': 'Cuándo empezó',
  'setClock.hint':
    'Indica la fecha y la hora en que empieza el track, en la hora del lugar donde se navegó. Las demás horas se mueven con ella.',
  'setClock.time': 'Hora local',
  'setClock.time.hint': 'Como 14:05 o, al segundo, 14:05:30.',
  'setClock.rollover': 'Un GPS antiguo puede ir 1024 semanas atrasado.',
  'setClock.rollover.add': 'Sumarlas',
  'setClock.future': 'Esa hora aún no ha llegado.',
  'setClock.section': 'Reloj',
  'setClock.row': 'Corregir la fecha o la hora',
  'setClock.begins': 'El track empieza el {time}',

  'recording.recording': 'Grabando',
  'recording.paused': 'En pausa',
  'recording.stopped': 'Sin guardar',
  'recording.strip':
    '{status}. Rumbo {course}, velocidad {speed}, distancia {distance}.',
  'recording.diskFull':
    'El almacenamiento del teléfono está lleno. Lo grabado está a salvo, pero libera espacio ya o el resto podría perderse.',
  'recording.writeFailed':
    'Sailtrack no puede escribir en el almacenamiento del teléfono. Lo grabado está a salvo, pero el resto podría perderse si se cierra la app.',

  'registrations.none': 'Aún no se ha inscrito ningún barco.',
  'registrations.refresh': 'Volver a comprobar',
  'registrations.accept': 'Aceptar {boat}',
  'registrations.decline': 'Rechazar {boat}',
  'registrations.acceptAll':
    '{count, plural, one {Aceptar # barco en espera} other {Aceptar los # barcos en espera}}',

  'replay.chart': 'Carta de la repetición',
  'replay.time': 'Hora',
  'replay.play': 'Reproducir',
  'replay.pause': 'Pausa',
  'replay.rate': 'Velocidad de la repetición',
  'replay.earlier': '{name}: antes',
  'replay.later': '{name}: después',
  'replay.showAll': 'Mostrar todo el recorrido',

  'report.title.post': 'Denunciar publicación',
  'report.title.comment': 'Denunciar un comentario',
  'report.title.sailor': 'Denunciar navegante',
  'report.explanation':
    'Tu denuncia llega a quien gestiona este servidor. {name} no sabrá quién la ha enviado.',
  'report.reason': '¿Cuál es el problema?',
  'report.reason.spam': 'Spam o publicidad',
  'report.reason.abuse': 'Insultos o acoso',
  'report.reason.unsuitable': 'Contenido explícito o violento',
  'report.reason.privacy': 'Expone la vida privada de alguien',
  'report.reason.other': 'Otro motivo',
  'report.reason.missing': 'Elige un motivo.',
  'report.note': 'Algo que añadir',
  'report.submit': 'Enviar denuncia',
  'report.sent': 'Gracias. Tu denuncia se ha enviado.',

  'results.none': 'Aún no se han publicado resultados.',
  'results.seeStandings': 'Ver la clasificación',

  'sail.nothingVisible': 'Esta navegación no tiene track que mostrar.',
  'sail.allHidden':
    'Esta navegación queda entera dentro de una zona de privacidad, así que no se muestran su track ni sus cifras.',
  'sail.delete.title': '¿Eliminar esta navegación?',
  'sail.delete.message':
    '«{title}» y sus publicaciones desaparecerán para siempre, en todos tus dispositivos.',
  'sail.distance': 'Distancia',
  'sail.duration': 'Tiempo',
  'sail.topSpeed': 'Vel. máx.',
  'sail.tacks': 'Viradas',
  'sail.port': 'Babor',
  'sail.starboard': 'Estribor',
  'sail.clock': 'Hora',
  'sail.sog': 'SOG',
  'sail.cog': 'COG',
  'sail.vmg': 'VMG',
  'sailRaces.race': 'Regata {number}',
  'sailRaces.leg':
    '{kind, select, beat {Ceñida} run {Popa} other {Través}} {number}',
  'sailRaces.mark': 'Baliza {number}',
  'sailRaces.start': 'Salida',
  'sailRaces.finish': 'Llegada',
  'windPlate.from': 'Viento {direction}',
  'windPlate.about': 'Viento de unos {direction}',
  'windPlate.windUp': 'Viento arriba',
  'windPlate.northUp': 'Norte arriba',

  'sailDetail.title': 'Navegación',
  'sailDetail.chart': 'Carta de la navegación',
  'sailDetail.replay': 'Repetición',
  'sailDetail.enlarge': 'Ampliar la carta',
  'sailDetail.shrink': 'Reducir la carta',
  'sailDetail.showAll': 'Volver a mostrar todo',
  'sailDetail.key': 'Leyenda y colores',
  'sailDetail.key.boat': 'El barco, a la hora indicada',
  'sailDetail.key.wind':
    'El viento. Tócalo para poner el viento o el norte arriba',
  'sailDetail.key.shift': 'Rolada',
  'sailDetail.key.line': 'Línea de salida',
  'sailDetail.key.mark': 'Baliza, donde se montó',
  'sailDetail.key.behind': 'El resto del track',
  'sailDetail.key.idle': 'Girando, parado o a motor',
  'sailDetail.key.highlight': 'Lo que has tocado',
  'sailDetail.key.comment': 'Un comentario',
  'sailDetail.key.hidden': 'Oculto a los demás',
  'sailDetail.colours': 'Colores del track',
  'sailDetail.colours.side': 'Por amura',
  'sailDetail.colours.speed': 'Por velocidad',
  'sailDetail.races': 'Regatas',
  'sailDetail.day': 'Día',
  'sailDetail.verdict': 'Balance',
  'sailDetail.wind': 'Viento',
  'sailDetail.analysis': 'Análisis',
  'sailDetail.stretch': 'Datos de',
  'sailDetail.stretch.whole': 'Toda la navegación',
  'sailDetail.stretch.chosen': 'De {from} a {to}',
  'sailDetail.stretch.choose': 'Elegir un fragmento…',
  'sailDetail.wind.enter': 'Introducir el viento',
  'sailDetail.wind.correct': 'Corregir el viento',
  'sailDetail.question': '¿De dónde venía el viento?',
  'sailDetail.question.point':
    '{deg, select, 45 {Noreste} 90 {Este} 135 {Sureste} 180 {Sur} 225 {Suroeste} 270 {Oeste} 315 {Noroeste} other {Norte}}',
  'sailDetail.question.arrow': 'Flecha del viento: {point}',
  'sailDetail.question.likelier': 'Más probable para este barco: {point}.',
  'sailDetail.question.neither': 'Ninguno: introducir el viento',
  'sailDetail.question.unsaved':
    'Elige uno para ver las viradas y los tramos. Tu elección no se guarda.',
  'sailDetail.question.picked': 'Se muestra con el viento que elegiste.',
  'sailDetail.question.again': 'Elegir de nuevo',
  'sailDetail.start': 'Salida: {time}',
  'sailDetail.start.behind': 'A la línea',
  'sailDetail.start.over': 'Fuera de línea',
  'sailDetail.start.speed': 'En la señal',
  'sailDetail.sides': 'Babor frente a estribor',
  'sailDetail.sides.all': 'Total',
  'sailDetail.sides.speed': 'Vel. media',
  'sailDetail.sides.angle': 'Áng. al viento',
  'sailDetail.sides.tackingAngle':
    'Entre los dos rumbos de ceñida: {angle}, sobre el fondo.',
  'sailDetail.upwind': 'Ceñida',
  'sailDetail.reach': 'Través',
  'sailDetail.downwind': 'Popa',
  'sailDetail.overTime': 'Durante la navegación',
  'sailDetail.speed': 'Velocidad',
  'sailDetail.windDirection': 'Dirección del viento',
  'sailDetail.windEstimate': 'Viento, estimado',
  'sailDetail.windSpeed': 'Vel. del viento',
  'sailDetail.heel': 'Escora',
  'sailDetail.tacks': 'Viradas',
  'sailDetail.quickTacks': 'Viradas rápidas',
  'sailDetail.gybes': 'Trasluchadas',
  'sailDetail.turns': 'Giros completos',
  'sailDetail.tack': 'Virada',
  'sailDetail.quickTack': 'Virada rápida',
  'sailDetail.gybe': 'Trasluchada',
  'sailDetail.turn': 'Maniobra',
  'sailDetail.manoeuvre.lost': '{distance} perdidos',
  'sailDetail.manoeuvre.gained': '{distance} ganados',
  'sailDetail.manoeuvre.unmeasured': 'Sin medir',
  'sailDetail.manoeuvre.slowest': 'Mínima {speed}',
  'sailDetail.manoeuvre.recovery': 'Recuperación en {duration}',
  'sailDetail.manoeuvre.best': 'Mejor',
  'sailDetail.manoeuvre.dayBest': 'La mejor del día',
  'sailDetail.manoeuvre.worst': 'Peor',
  'sailDetail.shifts': 'Roladas',
  'sailDetail.shift.left': '{angle} a la izquierda',
  'sailDetail.shift.right': '{angle} a la derecha',
  'sailDetail.lift': 'A favor',
  'sailDetail.header': 'En contra',
  'sailDetail.legs': 'Tramos',
  'sailDetail.boards': 'Bordos a babor y a estribor',
  'sailDetail.leg.vmg': 'VMG {speed}',
  'sailDetail.leg.angle': '{angle} al viento',
  'sailDetail.leg.wind': 'Viento {speed}',
  'sailDetail.leg.heel': 'Escora {angle}',
  'sailDetail.polar': 'Polar de velocidad',
  'sailDetail.polar.hint':
    'Velocidad media en cada ángulo, con el viento desde arriba.',
  'sailDetail.polar.all': 'Todo viento',
  'sailDetail.showMore': 'Mostrar más ({count, number})',
  'debrief.verdict': 'Dónde se fue el tiempo',
  'debrief.gun': 'Señal a las {time}',
  'debrief.gunAbout': 'Señal hacia las {time}',
  'debrief.timeAbout': 'hacia las {time}',
  'debrief.correctGun': '{gun}: corregir',
  'debrief.correctRaces': 'Corregir las regatas',
  'debrief.topic':
    '{topic, select, start {Salida} lineBias {Extremo de la línea} layline {Layline} side {Lado del campo} tacks {Viradas} gybes {Trasluchadas} rounding {Paso de baliza} penalty {Giro de penalización} capsize {Vuelco} stop {Parada} other {Velocidad}}',
  'debrief.wentWell': 'Salió bien',
  'debrief.practise': 'Para entrenar',
  'debrief.course': 'Tramo a tramo',
  'debrief.againstLap': '{gap} frente a {leg}',
  'debrief.extra': '{share, number, percent} más que en línea recta',
  'debrief.turns':
    '{tacks, plural, =0 {} one {# virada} other {# viradas}}{both, select, true { y } other {}}{gybes, plural, =0 {} one {# trasluchada} other {# trasluchadas}}',
  'debrief.rounding': 'Entrada a {inSpeed}, salida a {outSpeed}',
  'debrief.lost': 'Perdió {duration}',
  'debrief.handling': 'Maniobras',
  'debrief.leg.sailed': 'Navegado',
  'debrief.leg.straight': 'Línea recta',
  'debrief.leg.vmg': 'VMG a la baliza',
  'debrief.leg.turnsCost': 'Perdido en maniobras',
  'debrief.leg.side': 'Lado, mirando a barlovento',
  'debrief.leg.sideTaken':
    '{side, select, left {Izquierda} right {Derecha} other {Centro}}',
  'debrief.leg.lifted': 'En el bordo favorable, en las roladas',
  'debrief.leg.headers': 'Viradas en roladas en contra',
  'debrief.leg.estimated':
    'Estimados a partir del rumbo del barco, el bordo favorable y las roladas son aproximados.',
  'debrief.leg.countOf': '{count} de {all}',
  'debrief.leg.overstood': 'Más allá de la layline',
  'debrief.start.picture': 'Los dos últimos minutos antes de la señal',
  'debrief.start.speeds': 'Velocidad hasta la señal',
  'debrief.start.gun': 'Señal',
  'debrief.start.full': 'Vel. plena',
  'debrief.start.late': 'Retraso',
  'debrief.start.pin': 'Pin',
  'debrief.start.boat': 'Comité',
  'debrief.start.favoured':
    'El lado del {end, select, pin {pin} other {comité}} estaba favorecido, por {distance}.',
  'debrief.start.gaveAway':
    'Salir lejos de él costó {distance}, unos {duration}.',
  'debrief.start.square':
    'La línea era neutra, hasta donde se conoce el viento.',
  'debrief.start.estimated':
    'La señal se estima a partir del track y, sin línea, no se sabe con cuánto retraso salió el barco.',
  'debrief.start.noLine':
    'Sin línea, no se sabe con cuánto retraso salió el barco.',
  'debrief.quickTacks':
    '{count, plural, one {# virada rápida} other {# viradas rápidas}}',
  'debrief.otherCourse':
    'Juntos, los barcos muestran otras balizas u otra llegada. Comparar se guía por ellas.',

  'sailor.title': 'Navegante',
  'sailor.menu': 'Más opciones de este perfil',
  'sailor.boats': 'Barcos',
  'sailor.show': 'Mostrar',
  'sailor.sails': 'Navegaciones',
  'sailor.posts': 'Publicaciones',
  'sailor.sails.empty': 'No hay navegaciones que mostrar.',
  'sailor.posts.empty': 'No hay publicaciones que mostrar.',

  'sailorList.followers': 'Seguidores',
  'sailorList.following': 'Siguiendo',
  'sailorList.requests': 'Solicitudes',
  'sailorList.blocked': 'Navegantes bloqueados',
  'sailorList.followers.empty': 'Aún no hay seguidores.',
  'sailorList.following.empty': 'Aún no hay nadie en esta lista.',
  'sailorList.requests.empty': 'Nadie espera respuesta.',
  'sailorList.blocked.empty': 'No has bloqueado a nadie.',
  'sailorList.approve': 'Aprobar',
  'sailorList.decline': 'Rechazar a {name}',
  'sailorList.remove': 'Quitar',
  'sailorList.waiting': 'Pendiente',
  'sailorList.unblock': 'Desbloquear',

  'sailors.follow.none': 'Seguir',
  'sailors.follow.pending': 'Pendiente',
  'sailors.follow.accepted': 'Siguiendo',
  'sailors.unfollow.title': '¿Dejar de seguir a {name}?',
  'sailors.unfollow.message':
    'Para volver a seguir a esta persona, tendrá que aprobarte de nuevo.',
  'sailors.unfollow.confirm': 'Dejar de seguir',
  'sailors.remove': 'Quitar seguidor',
  'sailors.remove.title': '¿Quitar a {name} de tus seguidores?',
  'sailors.remove.message':
    'No se le avisará. Podrá volver a seguirte, salvo que apruebes a los nuevos seguidores.',
  'sailors.remove.confirm': 'Quitar',
  'sailors.block.confirm': 'Bloquear',
  'sailors.block.title': '¿Bloquear a {name}?',
  'sailors.block.message':
    'Ya no podréis seguiros, encontraros ni ver vuestras navegaciones y publicaciones. Ninguno de los dos seguirá en la tripulación del otro. No se le avisará.',
  'sailors.block.waiting':
    'El bloqueo no ha llegado al servidor. Hasta entonces, {name} aún puede ver tus navegaciones.',
  'sailors.block.done': 'Has bloqueado a {name}. Puedes deshacerlo en Ajustes.',
  'sailors.report': 'Denunciar',
  'sailors.search.name': 'Nombre, clase o n.º de vela',
  'sailors.search.noMatch':
    'Nadie coincide con «{name}». Prueba solo con una parte.',
  'sailors.search.alone': 'Todavía no hay nadie que mostrar.',
  'sailors.followsMe': 'Te sigue',
  'sailors.tie.crew': 'Navega contigo',
  'sailors.tie.raced': 'Regateó contigo',
  'sailors.tie.entered': 'En tu mismo evento',
  'sailors.tie.friendOfFriend': 'Le sigue un amigo',
  'sailors.share': 'Compartir este perfil',
  'sailors.followers': '{count, plural, one {# seguidor} other {# seguidores}}',
  'sailors.following': '{count, plural, one {# seguido} other {# seguidos}}',
  'sailors.season': 'Temporada {year}',
  'sailors.season.earlier': 'Temporada anterior',
  'sailors.season.later': 'Temporada siguiente',
  'sailors.season.sails': 'Navegaciones',
  'sailors.season.distance': 'Distancia',
  'sailors.season.hours': 'Horas',

  'sailorSearch.title': 'Buscar navegantes',

  'sailTile.tacks': '{count, plural, one {# virada} other {# viradas}}',
  'sailTile.hidden': 'Track oculto por privacidad',
  'sailTile.races': '{count, plural, one {# regata} other {# regatas}}',

  'sailTitle.morning': 'Navegación de mañana',
  'sailTitle.afternoon': 'Navegación de tarde',
  'sailTitle.evening': 'Navegación al atardecer',
  'sailTitle.night': 'Navegación nocturna',
  'sailTitle.sample': 'Regata de ejemplo en Cascais',

  'saveSail.screen': 'Guardar navegación',
  'saveSail.title': 'Título',
  'saveSail.nothing':
    'Aún no hay nada que guardar: el GPS no ha dado un track utilizable.',
  'saveSail.carryOn': 'Seguir grabando',
  'saveSail.discard': 'Descartar navegación',
  'saveSail.discard.title': '¿Descartar esta navegación?',
  'saveSail.discard.message': 'Su track desaparecerá para siempre.',
  'saveSail.discard.confirm': 'Descartar',
  'saveSail.trimmed':
    'Parte de este track parece un viaje por carretera, que podría llevar hasta tu casa. Se deja fuera: la navegación va de {from} a {to}.',
  'saveSail.untrimmed':
    'El viaje por carretera se conserva. Quien pueda ver esta navegación verá adónde lleva.',
  'saveSail.undo': 'Deshacer',
  'saveSail.trim': 'Dejarlo fuera',

  'sending.finished':
    'Has llegado. Tu posición ya no se envía y la grabación continúa.',
  'sending.raceOver':
    'La regata ya no está en directo y tu posición ha dejado de enviarse.',
  'sending.refused':
    'Ya no puedes enviar por este barco y tu posición ha dejado de enviarse.',
  'sending.berthHidden': 'Una nueva zona de privacidad oculta dónde paraste.',

  'settings.title': 'Ajustes',
  'settings.display': 'Pantalla',
  'settings.language': 'Idioma',
  'settings.language.phone': 'Como el teléfono',
  'settings.units': 'Unidades',
  'settings.units.nautical': 'kn, MN',
  'settings.units.metric': 'km/h, km',
  'settings.units.imperial': 'mph, mi',
  'settings.night': 'Modo nocturno',
  'settings.night.hint':
    'Rojo sobre negro, para cuidar tu visión nocturna. Auto sigue la puesta y la salida del sol donde estás.',
  'settings.night.auto': 'Auto',
  'settings.night.on': 'Sí',
  'settings.night.off': 'No',
  'settings.racing': 'Regatas',
  'settings.startAssistant': 'Asistente de salida',
  'settings.startAssistant.hint':
    'Distancia y tiempo a la línea, desde la Carta.',
  'settings.startAssistant.warningTitle': 'Consulta las reglas de tu clase',
  'settings.startAssistant.warning':
    'Muchas clases prohíben las ayudas electrónicas en regata. Consulta el anuncio de regatas y las reglas de tu clase antes de usar el asistente de salida.',
  'settings.startAssistant.confirm': 'Activar',
  'settings.bowOffset': 'Distancia a la proa (m)',
  'settings.bowOffset.hint': 'Del teléfono a la proa, de 0 a {max} m.',
  'settings.about': 'Acerca de',
  'settings.account.title': 'Cuenta',
  'settings.account.signOut': 'Cerrar sesión',
  'settings.account.signOutQuestion': '¿Cerrar sesión?',
  'settings.account.unsent':
    '{count, plural, one {Falta por subir # navegación o cambio. Se queda} other {Faltan por subir # navegaciones o cambios. Se quedan}} en este teléfono hasta que vuelvas a iniciar sesión con esta cuenta.',

  'sharePhoto.title': 'Compartir foto',
  'sharePhoto.averageSpeed': 'Vel. media',
  'sharePhoto.backgrounds': 'Con fondo',
  'sharePhoto.transparent': 'Transparente, para poner sobre una foto',
  'sharePhoto.preview': 'Vista previa: {style}',
  'sharePhoto.cut.mine':
    'Tu zona de privacidad se recorta del track y de las cifras.',
  'sharePhoto.cut.owner':
    'La zona de privacidad del armador se recorta del track y de las cifras.',
  'sharePhoto.cut.both':
    'Tu zona de privacidad y la del armador se recortan del track y de las cifras.',
  'sharePhoto.tooShort':
    'Esta navegación queda tan cerca de donde empezó o terminó que, al ocultar el lugar, no queda nada. El track completo lo mostraría.',
  'sharePhoto.showWhole': 'Usar el track completo',
  'sharePhoto.allHidden':
    'Esta navegación queda entera dentro de una zona de privacidad, así que no hay nada que mostrar.',
  'sharePhoto.cutPending':
    'Antes hay que recortar la zona de privacidad del armador. Inténtalo cuando tengas conexión y la navegación esté subida.',
  'sharePhoto.covered': 'Estas imágenes son a todo color.',
  'sharePhoto.uncover': 'Mostrarlas',
  'sharePhoto.save': 'Guardar',
  'sharePhoto.saved': 'Imagen guardada.',
  'sharePhoto.share': 'Compartir',
  'sharePhoto.style.chart': 'Carta',
  'sharePhoto.style.night': 'Noche',
  'sharePhoto.style.compass': 'Compás',
  'sharePhoto.style.logbook': 'Bitácora',
  'sharePhoto.style.photo': 'Tu foto',
  'sharePhoto.style.sunset': 'Atardecer',
  'sharePhoto.style.blueprint': 'Plano',
  'sharePhoto.style.signals': 'Banderas',
  'sharePhoto.style.instrument': 'Panel',
  'sharePhoto.style.postcard': 'Postal',
  'sharePhoto.style.classic': 'Clásico',
  'sharePhoto.style.ink': 'Tinta',
  'sharePhoto.style.headline': 'Titular',
  'sharePhoto.style.corner': 'Esquina',
  'sharePhoto.style.badge': 'Insignia',
  'sharePhoto.style.speed': 'Velocidad',
  'sharePhoto.style.sides': 'Amuras',
  'sharePhoto.style.trace': 'Gráfica',
  'sharePhoto.style.neon': 'Neón',
  'sharePhoto.style.label': 'Etiqueta',

  'sharing.post': 'Publicar en el muro',
  'sharing.end.start': 'Ocultar de dónde salí',
  'sharing.end.finish': 'Ocultar adónde llegué',
  'sharing.end.both': 'Ocultar de dónde salí y adónde llegué',
  'sharing.end.stopover': 'Ocultar dónde hice escala',
  'sharing.end.zone':
    'Añade aquí {count, plural, one {una zona de privacidad} other {# zonas de privacidad}}. Nadie más ve tus tracks dentro. Puedes cambiarlo en Ajustes.',
  'sharing.end.trim':
    'No puedes tener más de {max} zonas de privacidad, así que la parte punteada se recorta de esta navegación.',
  'sharing.end.shown': 'Quien vea esta navegación verá este lugar exacto.',
  'sharing.check': 'Comprobar antes con la carta',
  'sharing.check.hint':
    'Sin conexión no se pueden encontrar todos los amarres y paradas. Antes de que nadie vea esta navegación, los que se encuentren se ocultan con una zona de privacidad.',
  'berthCheck.zoneAdded':
    'Una nueva zona de privacidad oculta dónde estuviste en tierra en «{title}».',
  'berthCheck.trimmed':
    'Sin sitio para otra zona de privacidad, se recortó «{title}» para ocultar dónde estuviste en tierra.',
  'berthCheck.madePrivate':
    'Sin sitio para una zona de privacidad que oculte dónde estuviste en tierra, «{title}» pasó a ser privada.',
  'sharing.approval': 'Aprobar nuevos seguidores',
  'sharing.approval.hint':
    'Sin esto, cualquiera puede seguirte y ver esta navegación.',
  'sharing.asOthers': 'Ver como los demás',
  'sharing.asOthers.cut': 'No ven la parte punteada del track.',
  'sharing.asOthers.whole':
    'Ninguna zona de privacidad oculta parte de este track.',
  'sharing.asOthers.public':
    'Esto es todo lo que los demás reciben de esta navegación.',
  'sharing.asOthers.followers':
    'Esto es todo lo que tus seguidores reciben de esta navegación.',
  'sharing.asOthers.private':
    'Esta navegación es privada. Si la compartieras, los demás recibirían esto.',
  'sharing.asOthers.behind':
    'Tus últimos cambios no han llegado al servidor, así que no se ven aquí.',
  'sharing.followers.none': 'Aún no te sigue nadie.',
  'sharing.followers.title': 'Quién te sigue ahora',
  'sharing.followers.more': '{names} y más',

  'signIn.create': 'Crear cuenta',
  'signIn.name': 'Tu nombre',
  'signIn.nameHint': 'Los demás navegantes ven tu nombre, nunca tu correo.',
  'signIn.email': 'Correo',
  'signIn.password': 'Contraseña',
  'signIn.passwordHint':
    'Al menos {min, plural, one {# carácter} other {# caracteres}}.',
  'signIn.showPassword': 'Mostrar contraseña',
  'signIn.hidePassword': 'Ocultar contraseña',
  'signIn.toCreate': 'Crear una cuenta',
  'signIn.toSignIn': 'Ya tengo cuenta',
  'signIn.offerAccount': '¿No tienes cuenta con este correo?',
  'signIn.offerAccountAction': 'Crear una',
  'signIn.expired':
    'Tu sesión ha terminado. Vuelve a iniciarla: lo que faltaba por subir está a salvo en este teléfono.',
  'signIn.provider': 'Continuar con {provider}',
  'signIn.providerNotSetUp': '{provider}: no configurado en este servidor',
  'signIn.providerElsewhere': '{provider}: no disponible aquí',
  'signIn.asGuest': 'Continuar sin cuenta',
  'signIn.asGuestHint':
    'La grabación, el análisis y la carta funcionan sin ella. Tus navegaciones pasan a tu cuenta cuando inicies sesión.',
  'signIn.server.title': 'Servidor',
  'signIn.server.address': 'Dirección del servidor',
  'signIn.server.hint':
    'Tu club puede tener el suyo. Tu cuenta y tus navegaciones se guardan allí.',
  'signIn.server.invalid': 'Introduce una dirección como sail.example.org.',
  'signIn.server.unencrypted':
    'Esta dirección no está cifrada. Úsala solo en una red de confianza.',
  'signIn.server.useOwn': 'Usar el servidor estándar',
  'signIn.forgot.link': '¿Has olvidado la contraseña?',
  'signIn.forgot.title': 'Contraseña olvidada',
  'signIn.forgot.hint':
    'Te enviaremos por correo un enlace para elegir una contraseña nueva.',
  'signIn.forgot.send': 'Enviar enlace',
  'signIn.forgot.sent':
    'Si hay una cuenta para {email}, el enlace está en camino.',
  'signIn.reset.title': 'Contraseña nueva',
  'signIn.reset.password': 'Contraseña nueva',
  'signIn.reset.done': 'Tu contraseña ha cambiado. Inicia sesión con la nueva.',

  'signInPrompt.text': 'Inicia sesión para navegar con otros',
  'signInPrompt.signIn': 'Iniciar sesión',

  'startAssistant.title': 'Salida',
  'startAssistant.toGun': 'Para la señal',
  'startAssistant.sinceGun': 'Desde la señal',
  'startAssistant.preset': '{minutes} min',
  'startAssistant.sync': 'Sincro',
  'startAssistant.stop': 'Parar',
  'startAssistant.stopTitle': '¿Parar la cuenta atrás?',
  'startAssistant.distance': 'De proa a línea',
  'startAssistant.over': 'FUERA',
  'startAssistant.metres': 'm',
  'startAssistant.seconds': 's',
  'startAssistant.timeToLine': 'A la línea',
  'startAssistant.timeToBurn': 'A quemar',
  'startAssistant.late': 'Retraso',
  'startAssistant.favoured.pin': 'Pin favorecido por {advantage}',
  'startAssistant.favoured.boat': 'Comité favorecido por {advantage}',
  'startAssistant.square': 'La línea está perpendicular al viento',
  'startAssistant.needsWind':
    'Introduce el viento para ver el extremo favorecido',
  'startAssistant.needsLine':
    'Ve a cada extremo de la línea y márcalo, o carga la línea de un evento.',
  'startAssistant.needs.pin': 'Ahora marca el pin.',
  'startAssistant.needs.boat': 'Ahora marca el comité.',
  'startAssistant.drawing': 'La línea, de {length}, con el recorrido arriba',
  'startAssistant.courseSide': 'Lado del recorrido',
  'startAssistant.end.pin': 'Pin',
  'startAssistant.end.boat': 'Comité',
  'startAssistant.ping.pin': 'Marcar pin',
  'startAssistant.ping.boat': 'Marcar comité',
  'startAssistant.pinged.pin': 'Pin marcado',
  'startAssistant.pinged.boat': 'Comité marcado',
  'startAssistant.noFix': 'Sin marcar: aún no hay posición GPS.',
  'startAssistant.staleFix':
    'Sin marcar: la posición GPS es antigua. Espera una nueva.',
  'startAssistant.poorFix':
    'Sin marcar: la posición GPS no alcanza una precisión de {accuracy}. Deja que el teléfono vea el cielo.',
  'startAssistant.sameSpot':
    'Sin marcar: sigues en el otro extremo de la línea.',
  'startAssistant.wind': 'Viento del (° verd.)',
  'startAssistant.windRange': 'Introduce de 0 a 360.',
  'startAssistant.windLeft': 'Viento {step}° a la izquierda',
  'startAssistant.windRight': 'Viento {step}° a la derecha',
  'startAssistant.load': 'Cargar la línea de un evento',
  'startAssistant.noEvents':
    'Ninguno de los eventos en los que están inscritos tus barcos tiene aún línea de salida.',
  'startAssistant.loaded': 'Línea cargada',
  'startAssistant.swap': 'Cambiar el lado del recorrido',
  'startAssistant.clear': 'Borrar la línea',
  'startAssistant.notRecording': 'Graba para tener un resumen de esta salida.',
  'startAssistant.record': 'Grabar',

  'sync.phoneOnly': 'En este teléfono',
  'sync.local': 'Pendiente de subir',
  'sync.uploading': 'Subiendo',
  'sync.synced': 'Sincronizada',
  'sync.failed': 'No subida',
  'sync.privacyWaiting':
    '{count, plural, one {Un cambio de privacidad no ha llegado} other {# cambios de privacidad no han llegado}} al servidor. Los demás siguen viendo lo mismo que antes.',
  'sync.held':
    'El servidor se ha restaurado desde una copia de seguridad. Nadie ve tu perfil, navegaciones ni publicaciones hasta que los revises.',
  'sync.details': 'Detalles',
  'sync.offline': 'No tienes conexión. Lo que ves puede estar desactualizado.',
  'sync.savedCopy': 'El servidor no responde. Así estaba el {savedAt}.',

  'trackFile.empty': 'El archivo está vacío.',
  'trackFile.tooLarge': 'El archivo supera el límite de {maxMb, number} MB.',
  'trackFile.tooManyPoints':
    'El archivo tiene más de {maxPoints, number} puntos.',
  'trackFile.unpacksTooLarge':
    'Descomprimido, el archivo supera el límite de {maxMb, number} MB.',
  'trackFile.tooManyFiles':
    'El archivo comprimido tiene más de {maxFiles, number} archivos.',
  'trackFile.tooManyBoats':
    'El archivo tiene más de {maxBoats, number} barcos.',
  'trackFile.noTrackInArchive':
    'No hay ningún track en este archivo comprimido.',
  'trackFile.spreadsheet': 'Es una hoja de cálculo. Guárdala primero como CSV.',
  'trackFile.unknownFormat':
    'No es un archivo de track GPX, KML, TCX, FIT, VKX, CSV ni NMEA.',
  'trackFile.damaged':
    'Este archivo {format} está dañado. Vuelve a exportarlo.',
  'trackFile.routeOnly':
    'El archivo solo tiene una ruta planificada o waypoints, no un track grabado.',
  'trackFile.noPositions': 'El archivo no tiene posiciones GPS.',
  'trackFile.noTimes':
    'El track no tiene horas, así que no se pueden calcular velocidades ni viradas.',
  'trackFile.fewTimes':
    'Hay pocos puntos con hora ({timed, number} de {points, number}), así que no se pueden calcular velocidades ni viradas.',
  'trackFile.wrongTimes':
    'Las horas del track no pueden ser correctas: son del año {year}.',
  'trackFile.tooShort':
    'El track no tiene dos posiciones precisas entre las que un barco haya podido navegar.',
  'trackFile.noDates': 'El archivo tiene horas, pero no fecha.',
  'trackFile.oneTime':
    'Todos los puntos tienen la misma hora, así que no se pueden calcular velocidades ni viradas.',
  'trackFile.noColumns':
    'La tabla necesita columnas llamadas latitude, longitude y time.',
  'trackFile.unreadableTime':
    'No se puede leer la hora «{value}» de la fila {row}. Escríbela como 2025-06-14 13:05:00.',
  'trackFile.unreadablePosition':
    'No se puede leer la posición «{value}» de la fila {row}. Escríbela en grados, como 38.6912.',
  'trackFile.ambiguousDate':
    'La fecha «{value}» de la fila {row} puede empezar por el día o por el mes. Escríbela como 2025-06-14.',
  'trackFile.roundedTimes':
    'Las horas han perdido los segundos, como ocurre al guardar el archivo desde una hoja de cálculo. Usa el original.',

  'visibility.label': 'Quién puede verla',
  'visibility.public': 'Pública',
  'visibility.followers': 'Seguidores',
  'visibility.private': 'Privada',
  'visibility.public.hint':
    'Cualquier navegante con sesión iniciada puede ver esta navegación.',
  'visibility.followers.hint':
    'Solo quienes te siguen pueden ver esta navegación.',
  'visibility.private.hint': 'Solo tú puedes ver esta navegación.',
  'visibility.withoutAccount':
    'Solo tú. Inicia sesión para compartir tus navegaciones.',
};
