/** French, with vous, and a no-break space before : ; ? ! and inside « ». */
export const fr = {
  'boat.title': 'Bateau',
  'boat.register': 'Ajouter un bateau',
  'boat.name': 'Nom',
  'boat.className': 'Classe',
  'boat.sailNumber': 'Numéro de voile',
  'boat.sailNumber.hint': 'Les sorties passées gardent le numéro de l’époque.',
  'boat.gone':
    'Vous n’êtes plus propriétaire ni membre de l’équipage de ce bateau.',
  'boat.crew': 'Équipage',
  'boat.crew.hint':
    'L’équipage partage la check-list et peut enregistrer des sorties sur ce bateau. La zone privée du propriétaire coupe aussi ces sorties.',
  'boat.crew.owner': 'Propriétaire',
  'boat.crew.add': 'Ajouter à l’équipage',
  'boat.crew.addThis': 'Ajouter',
  'boat.crew.aboard': 'À bord',
  'boat.crew.remove': 'Retirer {name}',
  'boat.crew.remove.title': 'Retirer {name} de l’équipage\u00a0?',
  'boat.crew.remove.message':
    'Cette personne perd aussitôt la check-list. Ses sorties restent.',
  'boat.crew.remove.confirm': 'Retirer',
  'boat.leave': 'Quitter l’équipage',
  'boat.leave.title': 'Quitter l’équipage de {name}\u00a0?',
  'boat.leave.message': 'Vous perdez la check-list. Vos sorties restent.',
  'boat.delete': 'Supprimer le bateau',
  'boat.delete.title': 'Supprimer {name}\u00a0?',
  'boat.delete.message':
    'Son équipage, sa check-list et ses inscriptions disparaissent avec lui. Ses sorties restent.',

  'boats.boat': 'Bateau',
  'boats.chosen': 'Bateau\u00a0: {name}',
  'boats.none': 'Aucun bateau',
  'boats.former': 'Un ancien bateau',
  'boats.checklistProgress': 'Fait\u00a0: {done, number} sur {count, number}',

  'calendar.date': 'Date',
  'calendar.timeHint':
    'À l’heure de ce téléphone, par exemple 14:05 ou, à la seconde, 14:05:30.',
  'calendar.notTime': 'Saisissez une heure comme 14:05.',
  'calendar.previous': 'Mois précédent',
  'calendar.next': 'Mois suivant',

  'chart.ownBoat': 'Ma position',
  'chart.lastKnown': 'Dernière position connue',
  'chart.follow': 'Suivre ma position',
  'chart.zoomIn': 'Zoom avant',
  'chart.zoomOut': 'Zoom arrière',
  'chart.start': 'Départ',
  'chart.noDepths': 'Ni sondes ni bouées ici',
  'chart.depths': 'Sondes en mètres. Roches et épaves non indiquées.',

  'chartAreas.title': 'Cartes hors ligne',
  'chartAreas.picker': 'Secteur à enregistrer',
  'chartAreas.save': 'Enregistrer ce secteur',
  'chartAreas.extent': '{width} × {height}',
  'chartAreas.hint': '{extent}, jusqu’à l’échelle du port.',
  'chartAreas.tooLarge':
    'Ce secteur est trop grand. Zoomez pour l’enregistrer.',
  'chartAreas.offline': 'Il faut une connexion pour enregistrer un secteur.',
  'chartAreas.none':
    'Aucun secteur enregistré. Placez la carte sur votre plan d’eau et enregistrez-la avant de larguer les amarres.',
  'chartAreas.position':
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  'chartAreas.kilobytes': '{size} ko',
  'chartAreas.megabytes': '{size} Mo',
  'chartAreas.saved': '{extent} · {size} · enregistré le {date}',
  'chartAreas.saving':
    'Enregistrement\u00a0: {progress, number, percent} · {size}',
  'chartAreas.stalled':
    'Arrêté à {progress, number, percent}. Vérifiez la connexion et l’espace libre.',
  'chartAreas.delete': 'Supprimer {name}',
  'chartAreas.deleteTitle': 'Supprimer ce secteur\u00a0?',
  'chartAreas.deleteMessage':
    'Il faudra une connexion pour l’enregistrer à nouveau.',

  'checklist.title': 'Check-list',
  'checklist.of': 'Check-list de {name}',
  'checklist.empty':
    'Ajoutez ce qu’il faut vérifier ou emporter. Tout l’équipage voit cette liste.',
  'checklist.refused':
    'Seuls le propriétaire et l’équipage peuvent ouvrir la check-list du bateau.',
  'checklist.newItem': 'Nouvel élément',
  'checklist.add': 'Ajouter',
  'checklist.tickedBy': 'Coché par {name}',
  'checklist.delete': 'Supprimer {item}',
  'checklist.delete.title': 'Supprimer cet élément pour tout l’équipage\u00a0?',

  'club.title': 'Club',
  'club.calendar': 'Calendrier',
  'club.upcoming': 'À venir',
  'club.past': 'Passées',
  'club.none.upcoming': 'Aucune épreuve n’est prévue.',
  'club.none.past': 'Aucune épreuve n’a encore été courue.',
  'club.show.upcoming': 'Voir les épreuves à venir',
  'club.show.past': 'Voir les épreuves passées',
  'club.createEvent': 'Créer une épreuve',
  'club.admins': 'Admins',
  'club.noAdmins':
    'Ce club n’a pas d’admin. La personne qui gère le serveur peut en nommer un.',
  'club.addAdmin': 'Ajouter un admin',
  'club.makeAdmin': 'Nommer',
  'club.removeAdmin': 'Retirer {name}',
  'club.removeAdmin.title': 'Retirer {name} des admins\u00a0?',
  'club.removeAdmin.confirm': 'Retirer',

  'clubs.search': 'Rechercher un club',
  'clubs.myEvents': 'Mes prochaines épreuves',
  'clubs.clubs': 'Clubs',
  'clubs.none': 'Il n’y a pas encore de club ici.',
  'clubs.noMatch': 'Aucun club ne correspond à «\u00a0{name}\u00a0».',
  'clubs.create': 'Créer un club',
  'clubs.name': 'Nom du club',
  'clubs.nameHint': 'Vous en devenez admin et pouvez en ajouter d’autres.',
  'clubs.youAreAdmin': 'Vous êtes admin',

  'common.back': 'Retour',
  'common.cancel': 'Annuler',
  'common.close': 'Fermer',
  'common.delete': 'Supprimer',
  'common.edit': 'Modifier',
  'common.loading': 'Chargement',
  'common.ok': 'OK',
  'common.retry': 'Réessayer',
  'common.save': 'Enregistrer',

  'compose.title.new': 'Nouvelle publication',
  'compose.title.edit': 'Modifier la publication',
  'compose.submit': 'Publier',
  'compose.type': 'Type de publication',
  'compose.text': 'Texte',
  'compose.text.placeholder': 'C’était comment sur l’eau\u00a0?',
  'compose.empty': 'Écrivez quelque chose, ou ajoutez une photo ou une sortie.',
  'compose.photos': 'Photos',
  'compose.photos.hint':
    'Jusqu’à {max}. Leurs données de position sont retirées.',
  'compose.photos.leftOut':
    'Une publication contient {max} photos : {count, plural, one {la dernière n’a pas été ajoutée} other {les # dernières n’ont pas été ajoutées}}.',
  'compose.photos.add': 'Ajouter des photos',
  'compose.photos.remove': 'Retirer la photo {number}',
  'compose.sail': 'Sortie',
  'compose.sail.none': 'Aucune sortie',
  'compose.audience.private':
    'Cette sortie est privée\u00a0: personne d’autre ne verra la publication. Vous pouvez changer cela ici.',
  'compose.audience.onlyYou':
    'Personne d’autre ne voit cette publication. Vous pouvez la partager ici.',
  'compose.audience.public': 'Tout marin connecté peut voir cette publication.',
  'compose.audience.followers':
    'Seuls vos abonnés peuvent voir cette publication.',
  'compose.rules':
    'En publiant, vous vous engagez à exclure injures, spam et contenus explicites. Les publications peuvent être signalées et retirées.',

  'control.about.scheduled':
    'Lancez le direct avant le signal d’avertissement, pour que les bateaux puissent le rejoindre.',
  'control.about.live':
    'Les bateaux acceptés peuvent envoyer leur position, et toute personne connectée peut suivre.',
  'control.about.finished':
    'Les bateaux n’émettent plus. Publiez les résultats quand ils sont prêts.',
  'control.about.official':
    'Les résultats sont officiels. Ils peuvent encore être corrigés.',
  'control.setLive': 'Lancer le direct',
  'control.finish': 'Terminer la course',
  'control.finish.title': 'Terminer la course\u00a0?',
  'control.finish.message':
    'Tous les téléphones cessent d’émettre, même sur les bateaux encore en course.',
  'control.reopen': 'Relancer le direct',
  'control.gun': 'Top départ',
  'control.newGun': 'Nouveau départ',
  'control.newGunHint': 'Après un retard ou un rappel général',
  'control.gunTime': 'Heure du top',
  'control.fromNow': 'À compter de votre appui',
  'control.inMinutes': '{minutes, plural, =0 {Top} other {+#\u00a0min}}',
  'control.move': 'Déplacer une marque',
  'control.moveHint': 'S’applique à partir de cet instant',
  'control.correct': 'Corriger le parcours',
  'control.correctHint': 'Erreur de saisie\u00a0: s’applique à toute la course',
  'control.shorten': 'Réduire le parcours',
  'control.shortenAt': 'Arrivée à la marque {number}',
  'control.fullCourse': 'Parcours complet',

  'course.start': 'Ligne de départ',
  'course.finish': 'Ligne d’arrivée',
  'course.finishAtStart': 'À défaut, l’arrivée se juge sur la ligne de départ.',
  'course.mark': 'Marque {number}',
  'course.gate': 'Porte {number}',
  'course.pin': 'Viseur',
  'course.boat': 'Comité',
  'course.buoy': 'Bouée',
  'course.firstBuoy': 'Bouée A',
  'course.secondBuoy': 'Bouée B',
  'course.hint':
    '{part}, {buoy}\u00a0: touchez la carte pour fixer sa position.',
  'course.pickHint': 'Choisissez une bouée ci-dessous pour la déplacer.',
  'course.incomplete':
    'Placez toutes les bouées, avec au moins {length} entre les extrémités d’une ligne ou d’une porte.',
  'course.here': 'À ma position',
  'course.noFix': 'Pas encore de position GPS. Réessayez dans un instant.',
  'course.addMark': 'Ajouter une marque',
  'course.addGate': 'Ajouter une porte',
  'course.roundAgain': 'Enrouler à nouveau',
  'course.roundWhich': 'Quelle marque enrouler à nouveau\u00a0?',
  'course.remove': 'Retirer\u00a0: {part}',
  'course.earlier': '{part}\u00a0: enrouler plus tôt',

  'deleteAccount.title': 'Supprimer le compte',
  'deleteAccount.goes':
    'Le compte {account} est aussitôt supprimé du serveur et de ce téléphone, avec ses sorties, publications, photos, bateaux et abonnements. Les sorties pas encore envoyées aussi. C’est irréversible.',
  'deleteAccount.stays':
    'Les autres marins gardent leurs sorties sur vos bateaux. Les résultats officiels restent, sans votre nom.',
  'deleteAccount.exportFirst': 'Exporter d’abord mes données',
  'deleteAccount.word': 'Tapez {word} pour confirmer',
  'deleteAccount.word.wrong': 'Tapez {word}, en majuscules.',
  'deleteAccount.done': 'Votre compte a été supprimé.',

  'disclaimer.tagline': 'Enregistrez une sortie.\nProgressez à chaque bord.',
  'disclaimer.accept': 'J’ai compris',

  'editEvent.name': 'Nom de l’épreuve',
  'editEvent.gun': 'Heure du départ',
  'editEvent.setCourse': 'Définir le parcours',
  'editEvent.courseSummary':
    '{hasLine, select, true {Ligne de départ} other {Pas de ligne de départ}}, {marks, plural, =0 {aucune marque} one {# marque} other {# marques}}',

  'editResults.prefilled':
    'Prérempli avec le classement en temps réel, sans handicap. Vérifiez chaque bateau sur la feuille d’arrivée.',
  'editResults.noBoats': 'Aucun bateau n’a été accepté dans cette épreuve.',
  'editResults.place': 'Place',
  'editResults.tie': 'Ex æquo avec le bateau précédent',
  'editResults.elapsed': 'Temps réel',
  'editResults.notElapsed': 'Saisissez un temps comme 42:10 ou 1:02:10.',
  'editResults.code': 'Code',
  'editResults.noCode': 'Aucun',
  'editResults.untracked': 'Non suivi',
  'editResults.notSeenFinishing': 'Arrivée non détectée',
  'editResults.publish': 'Publier',
  'editResults.checkTimes':
    'Certains temps sont illisibles. Ils sont signalés ci-dessus.',

  'editSail.title': 'Modifier la sortie',
  'editSail.name': 'Titre',
  'editSail.remove': 'Retirer {name}',
  'editSail.wind': 'Vent',
  'editSail.wind.dial': 'Poignée de la rose des vents',
  'editSail.wind.from': 'Vent du (°)',
  'editSail.wind.estimated':
    'La trace suggère environ {direction}. Faites glisser la flèche pour corriger.',
  'editSail.wind.measured':
    'Les instruments indiquent {direction}. Faites glisser la flèche s’ils se trompaient.',
  'editSail.wind.unknown':
    'La trace ne permet pas de le dire. Faites glisser la flèche vers l’origine du vent.',
  'editSail.wind.entered': 'Votre vent vaut pour toute la sortie.',
  'editSail.wind.speed': 'Force du vent ({unit})',
  'editSail.wind.clear': 'Effacer le vent',
  'editSail.track': 'Trace',
  'editSail.trim': 'Couper le début et la fin',
  'editSail.trim.hint':
    'Tout l’enregistrement est conservé, et personne d’autre ne voit le reste.',
  'editSail.trim.cutsStart': 'Le départ de {time} est coupé.',
  'editSail.trim.keepStart': 'Le garder',
  'editSail.trimmed': 'Coupée',
  'editSail.motoring': 'Au moteur ou en remorque',
  'editSail.motoring.add': 'Marquer moteur ou remorquage',
  'editSail.motoring.hint':
    'Exclu des bords, du vent, des moyennes et de la vitesse de pointe.',
  'editSail.starts': 'Départs',
  'editSail.start.add': 'Ajouter un départ',
  'editSail.start.hint':
    'Indiquez la ligne et le top pour analyser votre départ.',

  'editRaces.title': 'Courses',
  'editRaces.row': 'Corriger les courses',
  'editRaces.hint':
    'Déplacez un top, une marque ou une arrivée, ou ajoutez une course.',
  'editRaces.needsWind':
    'Les courses se lisent par rapport au vent. Indiquez d’abord d’où il venait.',
  'editRaces.setWind': 'Indiquer le vent',
  'editRaces.none': 'Aucune course n’a été trouvée dans cette sortie.',
  'editRaces.add': 'Ajouter une course',
  'editRaces.moment': 'Moment à déplacer',
  'editRaces.addMark': 'Ajouter une marque',
  'editRaces.removeMark': 'Retirer la marque',
  'editRaces.findMarks': 'Trouver les marques',
  'editRaces.noMarks': 'La trace ne montre aucun parcours à partir de ce top.',
  'editRaces.notARace': 'Pas une course',
  'editRaces.dropped': 'Pas une course ({time})',
  'editRaces.droppedText':
    'La période de {from} à {to} ne compte pas comme une course.',
  'editRaces.undo': 'Rétablir',
  'editStart.title': 'Ligne et top départ',
  'editStart.end': 'Extrémité de la ligne',
  'editStart.pin': 'Viseur',
  'editStart.boat': 'Comité',
  'editStart.hint.pin':
    'Placez le top. Si vous connaissez la ligne, touchez la carte là où était le viseur.',
  'editStart.hint.boat': 'Touchez la carte là où était le bateau comité.',
  'editStart.gun': 'Top',
  'editStart.taken':
    'Il y a déjà un départ ici. Placez le top sur la course suivante.',

  'error.image_not_saved':
    'L’image n’a pas été enregistrée. Vérifiez que Sailtrack peut ajouter des photos et qu’il reste de la place.',
  'error.unknown': 'Un problème est survenu. Réessayez.',
  'error.unreachable':
    'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  'error.unconfirmed':
    'La réponse ne vient pas d’un serveur Sailtrack. Sur un Wi-Fi public, connectez-vous d’abord à son portail.',
  'error.disk_full':
    'Le stockage de ce téléphone est plein. Libérez de la place et réessayez.',
  'error.newer_data':
    'Ce téléphone contient des données d’une version plus récente de Sailtrack. Mettez l’application à jour pour les ouvrir. Rien n’est perdu.',
  'error.file_missing': 'Son fichier n’est plus sur ce téléphone.',
  'error.empty_track': 'Il y a trop peu de positions pour créer une sortie.',
  'error.invalid_request': 'Le serveur a refusé. Vérifiez votre saisie.',
  'error.invalid_track': 'Le serveur a refusé cette trace.',
  'error.invalid_reset_token':
    'Ce lien a expiré ou a déjà servi. Demandez-en un autre.',
  'error.not_an_image': 'Ce fichier n’est pas une photo lisible par Sailtrack.',
  'error.unknown_photo': 'La photo n’a pas atteint le serveur. Réessayez.',
  'error.provider_not_set_up':
    'Ce serveur n’est pas configuré pour ce mode de connexion.',
  'error.mail_not_set_up':
    'Ce serveur ne peut pas envoyer d’e-mails. Demandez à la personne qui le gère de réinitialiser votre mot de passe.',
  'error.unauthorized': 'Connectez-vous pour continuer.',
  'error.account_deleted': 'Ce compte a été supprimé.',
  'error.bad_credentials': 'E-mail ou mot de passe incorrect.',
  'error.bad_provider_token':
    'Cette connexion n’a pas pu être vérifiée. Réessayez.',
  'error.provider_unreachable':
    'Le service de connexion est injoignable. Réessayez plus tard.',
  'error.forbidden': 'Vous n’avez pas le droit de faire cela.',
  'error.not_found':
    'Ce contenu est indisponible. Il a peut-être été supprimé ou rendu privé.',
  'error.deleted': 'Ce contenu a été supprimé.',
  'error.email_taken': 'Un compte existe déjà avec cette adresse e-mail.',
  'error.limit_reached':
    'Vous avez atteint la limite. Retirez d’abord un élément.',
  'error.no_room_to_hide':
    'Impossible de masquer cet endroit : il n’y a plus de place pour une zone privée. Supprimez-en une dans les Réglages, ou gardez la sortie privée.',
  'error.last_admin':
    'Un club doit avoir au moins un admin. Ajoutez-en d’abord un autre.',
  'error.registration_closed':
    'Cette course est terminée\u00a0: les inscriptions ne peuvent plus changer.',
  'error.boat_not_accepted':
    'Un bateau de cette liste n’est plus accepté dans l’épreuve.',
  'error.no_results': 'Publiez les résultats pour les rendre officiels.',
  'error.comments_off':
    'Les commentaires de cette publication sont désactivés.',
  'error.too_large': 'C’est trop volumineux pour le serveur.',
  'error.too_many_points': 'Cette trace est trop longue pour une seule sortie.',
  'error.rate_limited':
    'Trop de tentatives. Patientez quelques minutes et réessayez.',
  'error.busy': 'Le serveur est occupé. Réessayez dans un instant.',
  'error.storage_full':
    'Le stockage du serveur est plein. Prévenez la personne qui le gère.',

  'event.noCourse': 'Le parcours n’est pas encore défini.',
  'event.shortened': 'Réduit à la marque {number}',
  'event.live': 'Course en direct',
  'event.replay': 'Replay',
  'event.results': 'Résultats',
  'event.link': 'Suivre dans un navigateur',
  'event.shareLink': 'Partager le lien',
  'event.myBoats': 'Mon inscription',
  'event.register': 'S’inscrire',
  'event.registerAnother': 'Inscrire un autre bateau',
  'event.whichBoat': 'Quel bateau\u00a0?',
  'event.noBoats':
    'Ajoutez d’abord un bateau dans votre Profil, ou demandez à son propriétaire de vous ajouter à l’équipage.',
  'event.noBoatLeft': 'Tous vos bateaux sont déjà inscrits.',
  'event.openProfile': 'Ouvrir le Profil',
  'event.withdraw': 'Désinscrire',
  'event.withdraw.title': 'Désinscrire {boat}\u00a0?',
  'event.withdraw.message':
    'Vous pourrez le réinscrire, et le club devra l’accepter à nouveau.',
  'event.removeTrack': 'Retirer ma trace',
  'event.removeTrack.title': 'Retirer votre trace du replay\u00a0?',
  'event.removeTrack.message':
    'Personne ne verra par où {boat} est passé. Sa place au classement et votre sortie enregistrée restent. C’est irréversible.',
  'event.removeTrack.confirm': 'Retirer',
  'event.removeTrack.done': 'Votre trace n’est plus dans le replay.',
  'event.officer': 'Comité de course',
  'event.control': 'Gestion de la course',
  'event.registrations': 'Inscriptions',
  'event.edit': 'Modifier l’épreuve',
  'event.publish': 'Publier les résultats',
  'event.correct': 'Corriger les résultats',
  'event.cancel': 'Annuler l’épreuve',
  'event.cancel.title': 'Annuler cette épreuve\u00a0?',
  'event.cancel.message':
    'Elle disparaît du calendrier, avec toutes ses inscriptions.',
  'event.cancel.keep': 'La garder',

  'export.section': 'Vos données',
  'export.title': 'Exporter les données',
  'export.about':
    'Un fichier zip avec un GPX par sortie, vos photos et tout le reste de votre compte, en JSON. Les sorties pas encore envoyées y sont aussi.',
  'export.aboutGuest':
    'Un fichier zip avec un GPX par sortie de ce téléphone, ainsi que son analyse et vos réglages en JSON.',
  'export.whole':
    'Les traces sont entières, zone privée comprise. Attention à qui reçoit le fichier.',
  'export.start': 'Exporter',
  'export.preparing': 'Préparation…',
  'export.progress': 'Fait\u00a0: {done, number} sur {count, number}',
  'export.packing': 'Création du zip…',
  'export.ready': 'Votre export est prêt.',
  'export.missing':
    '{count, plural, one {# sortie ou photo est introuvable} other {# sorties ou photos sont introuvables}}. Le zip liste ce qui manque dans missing.txt.',
  'export.share': 'Enregistrer ou partager',

  'feed.title': 'Fil',
  'feed.compose': 'Nouvelle publication',
  'feed.search': 'Trouver des marins',
  'feed.empty': 'Suivez des marins pour voir leurs sorties',
  'feed.quiet': 'Les marins que vous suivez n’ont encore rien publié',
  'feed.suggestions': 'Marins que vous connaissez peut-être',
  'feed.together':
    '{count, plural, one {# marin} other {# marins}} sur le même plan d’eau',
  'feed.compare': 'Comparer',
  'feed.requests.one': '{name} demande à vous suivre.',
  'feed.requests.several': '{name} et d’autres demandent à vous suivre.',
  'feed.requests.open': 'Répondre',

  'gains.noPositions':
    'Aucune position pour {name}, qui reste hors de la comparaison.',
  'gains.otherTime':
    '{name} n’a pas navigué en même temps que les autres et reste hors de la comparaison.',
  'gains.otherWater':
    '{name} a navigué sur un autre plan d’eau et reste hors de la comparaison.',
  'gains.neverTogether':
    'Ces bateaux étaient sur le même plan d’eau, mais pas en même temps\u00a0: il n’y a rien à comparer.',
  'gains.neverNear':
    'Ces bateaux n’ont pas navigué sur le même plan d’eau\u00a0: il n’y a rien à comparer.',
  'gains.clockOut':
    'L’horloge de {name} semble {ahead, select, true {avancer} other {retarder}} de {hours} h sur les autres\u00a0: ses heures ont été recalées.',
  'gains.noWind':
    'Sans bord de près pour révéler le vent, ces traces ne montrent ni courses ni vitesses à comparer.',
  'gains.twoWinds':
    'Deux vents conviennent à ces traces\u00a0: rien n’est encore comparé.',
  'gains.noRace':
    'Aucune course disputée ensemble par ces bateaux n’a été trouvée.',
  'gains.gained': '{name} a gagné {seconds} s {where}\u00a0: {parts}.',
  'gains.gainedBut':
    '{name} a gagné {seconds} s {where}\u00a0: {parts}, mais a perdu {against}.',
  'gains.gainedOnFleet':
    '{name} a {won, select, true {gagné} other {perdu}} {seconds} s sur le milieu de la flotte {where}\u00a0: {parts}.',
  'gains.gainedOnFleetBut':
    '{name} a {won, select, true {gagné} other {perdu}} {seconds} s sur le milieu de la flotte {where}\u00a0: {parts}, mais a {won, select, true {perdu} other {gagné}} {against}.',
  'gains.level': 'Jeu égal {where}.',
  'gains.unfinished':
    'La trace de {name} quitte le parcours après la marque {mark}\u00a0: la comparaison s’arrête là.',
  'gains.lastLegInDoubt':
    'Ces traces ne montrent pas d’arrivée\u00a0: le dernier bord est peut-être le retour au port et n’est pas compté.',
  'gains.on.beat':
    '{number, plural, =0 {au près} =1 {au premier près} =2 {au deuxième près} =3 {au troisième près} other {au #e près}}',
  'gains.on.reach':
    '{number, plural, =0 {au travers} =1 {au premier travers} =2 {au deuxième travers} =3 {au troisième travers} other {au #e travers}}',
  'gains.on.run':
    '{number, plural, =0 {au portant} =1 {au premier portant} =2 {au deuxième portant} =3 {au troisième portant} other {au #e portant}}',
  'gains.on.race': 'sur toute la course',
  'gains.by.speed': '{seconds} s en vitesse',
  'gains.by.manoeuvres':
    '{seconds} s dans les {kind, select, beat {virements} run {empannages} other {manœuvres}}',
  'gains.by.route':
    '{seconds} s en faisant {won, select, true {moins} other {plus}} de route',
  'gains.by.wholeRoute': '{seconds} s sur la route choisie',
  'gains.by.unknown': 'trop peu de positions pour dire comment',
  'gains.by.start': '{seconds} s au départ',
  'gains.by.overstanding':
    '{seconds} s {won, select, true {sur la layline} other {en hors-cadre}}',
  'gains.by.angle':
    '{seconds} s en naviguant plus {higher, select, true {haut} other {bas}}',
  'gains.by.side':
    '{seconds} s en {side, select, left {allant à gauche} right {allant à droite} other {restant plus au centre}}',
  'gains.by.runSide':
    '{seconds} s en allant à {side, select, left {gauche} other {droite}} (face au vent)',
  'gains.lineUp':
    'Bord à bord {pointOfSail, select, upwind {au près} reach {au travers} other {au portant}} pendant {durationS}\u00a0: {parts}.',
  'gains.lineUp.faster': '{name} allait plus vite de {byKn}',
  'gains.lineUp.higher': '{name} naviguait {degrees}° plus haut',
  'gains.lineUp.lower': '{name} naviguait {degrees}° plus bas',
  'gains.lineUp.sameSpeed': 'pas d’écart net de vitesse',
  'gains.lineUp.sameHeight': 'pas d’écart net de cap',
  'gains.noLineUp':
    'Ces deux-là n’ont pas navigué bord à bord sous la même amure assez longtemps pour comparer leur vitesse.',
  'gains.places': 'Place sur {boats} à chaque marque\u00a0: {places}.',
  'gains.finishPlace':
    'À l’arrivée, d’après le GPS\u00a0: vers la place {place}.',
  'gains.startFront':
    'En première ligne après le départ, avec {sogKn} au top contre {fleetKn} pour la flotte.',
  'gains.startBehind':
    'Environ {seconds} s derrière la première ligne après le départ, avec {sogKn} au top contre {fleetKn} pour la flotte.',
  'gains.sidePaid':
    'La {side, select, left {gauche} other {droite}}{kind, select, run { (face au vent)} other {}} a payé {where}, d’environ {seconds} s.',
  'finding.distance': '{distanceNm} au loch, avec une pointe à {maxSogKn}.',
  'finding.average': '{sogKn} de moyenne sous voiles.',
  'finding.tooShort': 'Cette trace est trop courte pour être analysée.',
  'finding.sparse':
    'Avec seulement une position {minutes, plural, one {par minute} other {toutes les # minutes}} environ, les petits bords et leurs virements peuvent manquer, et la distance est sous-estimée.',
  'finding.atRest':
    'Le bateau a à peine bougé\u00a0: il n’y a rien à analyser.',
  'finding.motored':
    'Marqué au moteur ou en remorque, et exclu des virements, des bords et de la vitesse de pointe\u00a0: {durationS}.',
  'finding.allMotored':
    'Tout est marqué au moteur ou en remorque\u00a0: il n’y a donc ni virements ni bords.',
  'finding.noBeat':
    'Sans louvoyage d’où déduire le vent, cette trace ne montre ni virements, ni bords, ni VMG.',
  'finding.twoWinds':
    'Deux vents sont possibles pour cette trace\u00a0: virements, bords et VMG ne sont donc pas affichés.',
  'finding.noTacks': 'Aucun virement.',
  'finding.tacks': '{count, plural, one {# virement} other {# virements}}.',
  'finding.tacksCost':
    '{count, plural, one {# virement} other {# virements}}, pour une perte {cheap, select, true {de moins de} other {d’environ}} {lossM}{count, plural, =1 {} other { chacun en moyenne}}.',
  'finding.tacksSomeCost':
    '{count, plural, one {# virement} other {# virements}}. Les {measured} qui ont pu être mesurés ont coûté {cheap, select, true {moins de} other {environ}} {lossM} chacun en moyenne.',
  'finding.worstTack': 'Le pire, à {turnAt}, a coûté {lossM}.',
  'finding.slowTack':
    'Un virement non mesuré, à {turnAt}, a demandé {recoveryS} de relance.',
  'finding.quickTacks':
    '{count, plural, one {# virement enchaîné, trop proche d’un autre pour être mesuré} other {# virements enchaînés, trop rapprochés pour être mesurés}}.',
  'finding.fasterSide':
    'Au près, {side, select, port {bâbord} other {tribord}} amures a été plus rapide sur {wins} des {pairs} paires de bords voisins, à {fastKn} de moyenne contre {slowKn}. Un courant traversier ferait de même.',
  'finding.unevenSides':
    'Au près, la vitesse moyenne est plus élevée {side, select, port {bâbord} other {tribord}} amures, mais le vent ou le courant peuvent l’expliquer.',
  'finding.evenSides': 'Au près, peu d’écart de vitesse entre les deux amures.',
  'finding.startLate':
    '{seconds} s de retard au départ\u00a0: {distanceM} sous la ligne au top, à {sogKn}.',
  'finding.startOnTime':
    'Sur la ligne au top, à la précision du GPS près, à {sogKn}.',
  'finding.startOver': 'Environ {distanceM} au-dessus de la ligne au top.',
  'finding.startBehind': 'À {distanceM} de la ligne au top.',
  'finding.race.late':
    '{seconds} s de retard au départ, à {distanceM} de la ligne au top.',
  'finding.race.wentBack':
    '{distanceM} au-dessus de la ligne au top. Réparer a coûté environ {seconds} s.',
  'finding.race.slowStart':
    'Départ sans vitesse : {sogKn} au top, contre {fullKn} une fois lancé. Environ {seconds} s.',
  'finding.race.behindFleet':
    'Environ {seconds} s derrière la première ligne au départ.',
  'finding.race.wrongEnd':
    'La ligne était favorable au {end, select, pin {viseur} other {comité}}. En partir loin a coûté {gaveAwayM}, environ {seconds} s.',
  'finding.race.overstood':
    'Hors cadre de {distanceM} au près {nth} : environ {seconds} s.',
  'finding.race.wrongSide':
    'Au près {nth}, le bateau était à {side, select, left {gauche} other {droite}} quand son vent a tourné d’environ {degrees}° à {side, select, left {droite} other {gauche}}. Si la bascule a touché tout le parcours, un bateau au centre a gagné environ {seconds} s.',
  'finding.race.otherSidePaid':
    'La {side, select, left {gauche} other {droite}} a payé {leg, select, beat {au près} run {au portant} other {au travers}} {nth}. Ne pas y aller a coûté environ {seconds} s.',
  'finding.race.slowTacks':
    'Virements lents : {count} ont perdu {each} s en moyenne. Descendre à {good} s ferait gagner environ {seconds} s.',
  'finding.race.slowGybes':
    'Empannages lents : {count} ont perdu {each} s en moyenne. Descendre à {good} s ferait gagner environ {seconds} s.',
  'finding.race.badTack':
    'Un virement raté, à {turnAt}, a coûté environ {seconds} s de plus que d’habitude.',
  'finding.race.badGybe':
    'Un empannage raté, à {turnAt}, a coûté environ {seconds} s de plus que d’habitude.',
  'finding.race.slowRounding':
    'Un passage lent de la marque {mark}, en tombant à {minKn}, a coûté environ {seconds} s.',
  'finding.race.penalty':
    '{turns, plural, =1 {Un tour de pénalité} other {# tours de pénalité}} {leg, select, beat {au près} run {au portant} other {au travers}} {nth} : environ {seconds} s.',
  'finding.race.capsize':
    'Ce qui ressemble à un dessalage {leg, select, beat {au près} run {au portant} other {au travers}} {nth} a coûté environ {seconds} s.',
  'finding.race.stop':
    'Un arrêt {leg, select, beat {au près} run {au portant} other {au travers}} {nth}, de {usualKn} à {minKn}, a coûté environ {seconds} s.',
  'finding.race.noCosts':
    'Cette trace ne montre aucune erreur coûteuse.{startSeen, select, true {} other { Le départ n’est pas jugé : il faut son signal et sa ligne, ou la flotte.}}',
  'finding.race.unjudged':
    'La trace ne montre pas d’arrivée. Le dernier bord est peut-être le retour au port\u00a0: il n’est pas évalué.',
  'finding.race.rightSide':
    'Au près {nth}, le bateau était à {side, select, left {gauche} other {droite}} quand son vent a tourné d’environ {degrees}° de ce côté. Si la bascule a touché tout le parcours, il a gagné environ {seconds} s sur un bateau au centre.',
  'finding.race.sidePaid':
    'À {side, select, left {gauche} other {droite}} {leg, select, beat {au près} run {au portant} other {au travers}} {nth}, le côté qui a payé d’environ {seconds} s.',
  'finding.race.goodStart':
    'Bon départ : sur la ligne à {seconds} s du top au plus, à {sogKn}.',
  'finding.race.frontRow': 'Bon départ, en première ligne.',
  'finding.race.goodTacks':
    'Bons virements, à {cheap, select, true {moins de} other {environ}} {seconds} s de perte chacun.',
  'finding.race.goodGybes':
    'Bons empannages, à {cheap, select, true {moins de} other {environ}} {seconds} s de perte chacun.',
  'finding.race.goodRoundings':
    'Passages de marque propres : le bateau a gardé sa vitesse à chacun.',
  'finding.race.goodLaylines': 'Bonnes laylines : aucun hors-cadre.',
  'finding.race.fastestLeg':
    'Le bord le plus rapide : {leg, select, beat {près} run {portant} other {travers}} {nth}, à {sogKn} de moyenne.',
  'finding.race.places':
    'Sur {boats} bateaux suivis, en position {first} à la première marque et {last} à l’arrivée.',
  'finding.practise.start':
    'Le timing : choisir une bouée et l’atteindre à pleine vitesse à la fin d’un compte à rebours.',
  'finding.practise.lineBias':
    'Lire la ligne : s’y mettre bout au vent et voir vers quelle extrémité pointe l’étrave.',
  'finding.practise.layline':
    'Les laylines : les rejoindre tard, près de la marque, là où elles se jugent bien.',
  'finding.practise.side':
    'Le choix du côté : relever le vent avant le départ et, dans le doute, rester près du centre.',
  'finding.practise.tacks':
    'Les virements : dix de suite, en relançant à fond avant le suivant.',
  'finding.practise.gybes':
    'Les empannages : dix de suite, en gardant les voiles pleines.',
  'finding.practise.rounding':
    'Les passages de marque : anticiper, entrer large et sortir serré.',
  'finding.practise.penalty':
    'Éviter les fautes : anticiper croisements et marques, et répéter des tours rapides.',
  'finding.practise.capsize':
    'Garder le bateau à plat dans les risées et les manœuvres, et le redresser vite.',
  'finding.practise.stop':
    'La relance : abattre, choquer et reprendre de la vitesse avant de faire du cap.',
  'finding.practise.speed': 'La vitesse à côté d’un autre bateau.',
  'finding.race.stayedOver':
    'Environ {distanceM} au-dessus de la ligne au top, et la trace ne montre aucun retour.',
  'finding.wind.entered': 'Vent du {fromDeg}, tel que saisi.',
  'finding.wind.instruments':
    'Vent du {fromDeg} en moyenne, d’après les instruments.',
  'finding.wind.fleet':
    'Vent du {fromDeg} environ, estimé d’après les traces de la flotte.',
  'finding.wind.track': 'Vent du {fromDeg} environ, estimé d’après la trace.',
  'finding.windTrend':
    'Il a tourné d’environ {degrees}° à {direction, select, left {gauche} other {droite}}, du {firstDeg} au {lastDeg}, {oscillated, select, true {en oscillant} other {sans oscillation nette}}.',
  'finding.windWandered':
    'Il a évolué entre le {leftDeg} et le {rightDeg} environ{oscillated, select, true {, en oscillant} other {}}.',
  'finding.windHeld':
    '{oscillated, select, true {Il a oscillé, sans tendance nette.} other {Ni tendance ni oscillation nettes.}}',
  'finding.windShifted':
    'Il a tourné d’environ {degrees}° à {direction, select, left {gauche} other {droite}} vers {shiftAt}, et y est resté jusqu’à la fin de ce près.',
  'finding.windVariable':
    'Il a été très variable\u00a0: un seul chiffre en dit peu.',
  'finding.shift':
    'La bascule isolée la plus franche a eu lieu à {shiftAt}\u00a0: environ {degrees}° à {direction, select, left {gauche} other {droite}}, {effect, select, lift {une adonnante} other {un refus}}.',
  'finding.breezeEntered':
    'Force du vent\u00a0: {meanWindKn}, telle que saisie.',
  'finding.breezeMeasured':
    'Force du vent\u00a0: {meanWindKn} en moyenne, d’après les instruments.',
  'finding.breezeTrend':
    'Il a {built, select, true {forci} other {molli}} d’environ {firstWindKn} à {lastWindKn}.',
  'finding.current':
    'Un courant d’environ {setKn} portait au {towardsDeg}, d’après le loch et le compas.',
  'finding.gybes': '{count, plural, one {# empannage} other {# empannages}}.',
  'finding.gybesCost':
    '{count, plural, one {# empannage} other {# empannages}}, pour une perte {cheap, select, true {de moins de} other {d’environ}} {lossM}{count, plural, =1 {} other { chacun en moyenne}}.',
  'finding.gybesSomeCost':
    '{count, plural, one {# empannage} other {# empannages}}. Les {measured} qui ont pu être mesurés ont coûté {cheap, select, true {moins de} other {environ}} {lossM} chacun en moyenne.',
  'finding.tackingAngle':
    'Au près, {degrees}° entre les deux amures en moyenne, avec un gain au vent de {vmgKn}.',

  'format.knots': 'nd',
  'format.nauticalMiles': 'NM',
  'format.kilometresPerHour': 'km/h',
  'format.kilometres': 'km',
  'format.milesPerHour': 'mi/h',
  'format.miles': 'mi',
  'format.metres': '{value} m',
  'format.seconds': '{seconds} s',
  'format.minutes': '{minutes} min',
  'format.hoursMinutes': '{hours} h {minutes} min',
  'format.daysHours': '{days} j {hours} h',
  'format.localTime': '{time}, heure locale',

  'forms.required': 'Remplissez ce champ.',
  'forms.tooShort':
    'Utilisez au moins {min, plural, one {# caractère} other {# caractères}}.',
  'forms.tooLong':
    'Utilisez au plus {max, plural, one {# caractère} other {# caractères}}.',
  'forms.notEmail': 'Saisissez une adresse e-mail valide.',
  'forms.notNumber': 'Saisissez un nombre.',
  'forms.tooSmall': 'Saisissez {min, number} ou plus.',
  'forms.tooLarge': 'Saisissez {max, number} ou moins.',
  'forms.discard.title': 'Abandonner les modifications\u00a0?',
  'forms.discard.confirm': 'Abandonner',
  'forms.discard.cancel': 'Continuer',

  'gps.recordingTitle': 'Enregistrement de votre sortie',
  'gps.recordingText': 'L’enregistrement continue écran verrouillé.',
  'gps.watchingTitle': 'Affichage de votre position',
  'gps.watchingText': 'Rien n’est enregistré.',

  'hud.cog': 'COG',
  'hud.sog': 'SOG',
  'hud.trip': 'Distance',

  'live.chart': 'La flotte',
  'live.reconnecting': 'Connexion perdue. Reconnexion…',
  'live.none.scheduled':
    'La course n’est pas encore en direct. Les bateaux apparaîtront ici d’eux-mêmes.',
  'live.none.live':
    'Aucun bateau n’a encore rejoint la course. Ils apparaîtront ici d’eux-mêmes.',
  'live.none.finished': 'Aucun bateau n’a été suivi dans cette course.',
  'live.toGun': 'Départ dans {time}',
  'live.silentBoat': '{sailNumber}, pas de signal',

  'company.compare': 'Comparer',
  'company.comparing':
    'Comparaison de {count, plural, one {# bateau} other {# bateaux}}',
  'company.myBoat': 'Mon bateau',
  'company.one': '{first} a aussi navigué ici',
  'company.two': '{first} et {second} ont aussi navigué ici',
  'company.more':
    '{first}, {second} et {count, plural, one {# autre} other {# autres}} ont aussi navigué ici',

  'compare.none': 'Il n’y a aucune trace à comparer.',
  'compare.alone': 'Il n’y a pas d’autre bateau à comparer.',
  'compare.loading': 'Ouverture des traces',
  'compare.unreached':
    '{count, plural, one {# trace n’a pas pu être ouverte et manque ici.} other {# traces n’ont pas pu être ouvertes et manquent ici.}}',
  'compare.withdrawn':
    '{count, plural, one {# trace n’est plus disponible.} other {# traces ne sont plus disponibles.}}',
  'compare.boat': 'Bateau',
  'compare.rival': 'Comparé à',
  'compare.versus': 'vs',
  'compare.placed': 'Place {place} sur {count}, au GPS',
  'compare.middle': 'Milieu de flotte',
  'compare.raceTime': 'En course',
  'compare.toGun': 'Avant le top',
  'compare.ahead': 'Avance',
  'compare.behind': 'Retard',
  'compare.gap': 'Écart',
  'compare.rate': 'Vitesse de lecture : {rate}×',
  'compare.inSeconds': 'secondes gagnées',
  'compare.fleet': 'Flotte',
  'compare.speed': 'Vitesse',
  'compare.route': 'Route',
  'compare.manoeuvres': 'Manœuvres',
  'compare.total': 'Total',
  'compare.legs': 'Bord par bord',
  'compare.inFleet': 'Dans la flotte de {count}',
  'compare.sideBySide': 'Côte à côte',
  'compare.pickRival':
    'Comparez à un seul bateau pour voir qui allait plus vite et qui faisait le meilleur cap.',
  'compare.order': 'Sur l’eau',
  'compare.boats': 'Bateaux',
  'compare.followHint': 'Touchez un bateau pour le suivre',
  'compare.showBoats': 'Afficher les {count}',
  'compare.offCourse': 'A quitté le parcours',
  'compare.method':
    'La route comprend le départ. Le signal, les marques et le coût d’une manœuvre sont tirés de tous les bateaux ensemble : ils peuvent différer de l’analyse d’un seul bateau.',

  'otherBoats.title': 'Comparer des bateaux',
  'otherBoats.hint': 'Les traces des autres, depuis des fichiers',
  'otherBoats.empty':
    'Choisissez en une fois un fichier par bateau pour voir qui a gagné où. Les bateaux des autres restent sur cet appareil, hors de votre saison et de votre fil.',
  'otherBoats.pick': 'Choisir des fichiers',
  'otherBoats.count': '{count, plural, one {# bateau} other {# bateaux}}',
  'otherBoats.withMine': 'Avec votre sortie',
  'otherBoats.edit': 'Nommer ou supprimer',
  'otherBoats.name': 'Bateau {number}',
  'otherBoats.menu': 'Plus d’options : {name}',
  'otherBoats.claim': 'C’est mon bateau',
  'otherBoats.claimed': 'La sortie est maintenant parmi les vôtres.',
  'otherBoats.deleteAll': 'Supprimer ces bateaux',
  'otherBoats.delete.title':
    '{count, plural, one {Supprimer ce bateau ?} other {Supprimer ces # bateaux ?}}',
  'otherBoats.delete.message':
    'Les traces sont effacées de cet appareil. Vos sorties restent.',

  'location.unasked':
    'Sailtrack a besoin de votre position pour suivre le bateau.',
  'location.refused':
    'Sailtrack n’a pas accès à votre position et ne peut pas suivre le bateau. Autorisez-le dans les Réglages.',
  'location.refusedInBrowser':
    'Ce navigateur bloque votre position\u00a0: Sailtrack ne peut pas suivre le bateau. Autorisez-la dans les réglages du site.',
  'location.approximate':
    'La position approximative ne suffit pas à montrer un virement. Activez la Position exacte dans les Réglages.',
  'location.switchedOff':
    'La localisation est désactivée sur ce téléphone\u00a0: Sailtrack ne peut pas suivre le bateau. Activez-la dans les Réglages.',
  'location.failed': 'Le GPS n’a pas démarré.',
  'location.allow': 'Autoriser la position',
  'location.openSettings': 'Ouvrir les Réglages',

  'map.name': 'Carte',
  'map.unavailableOffline': 'Carte indisponible hors ligne',
  'map.unavailable': 'Carte indisponible\u00a0: le serveur ne répond pas',
  'map.scale': 'Échelle\u00a0: {length}',

  'navigation.sail': 'Sortie',
  'navigation.chart': 'Carte',
  'navigation.feed': 'Fil',
  'navigation.clubs': 'Clubs',
  'navigation.profile': 'Profil',
  'navigation.crashed':
    'Cet écran n’a pas pu s’afficher. Vos sorties sont à l’abri.',
  'navigation.openElsewhere':
    'Sailtrack est ouvert dans un autre onglet de ce navigateur.',
  'navigation.useHere': 'L’utiliser ici',

  'notForNavigation.title': 'Ne pas utiliser pour la navigation',
  'notForNavigation.body':
    'Sailtrack ne remplace ni les cartes officielles ni les instruments de navigation. Sa carte peut être fausse ou périmée, et un téléphone peut perdre sa position ou se décharger. Le chef de bord reste responsable du bateau et de son équipage.',

  'photoField.photo': 'Photo',
  'photoField.add': 'Ajouter une photo',
  'photoField.change': 'Changer de photo',
  'photoField.remove': 'Retirer la photo',

  'photos.covered': 'Touchez pour voir la photo',
  'photos.missing': 'Impossible de charger la photo',

  'photoViewer.title': 'Photo',
  'photoViewer.previous': 'Photo précédente',
  'photoViewer.next': 'Photo suivante',

  'pickStretch.hint':
    'Faites glisser chaque extrémité sur la courbe de vitesse.',
  'pickStretch.from': 'Début',
  'pickStretch.to': 'Fin',

  'posts.type.photo': 'Photo',
  'posts.type.training': 'Entraînement',
  'posts.type.race': 'Course',
  'posts.justNow': 'à l’instant',
  'posts.minutesAgo': 'il y a {minutes} min',
  'posts.hoursAgo': 'il y a {hours} h',
  'posts.daysAgo': '{days, plural, one {il y a # jour} other {il y a # jours}}',
  'posts.menu': 'Plus d’options pour cette publication',
  'posts.menuTitle': 'Publication de {name}',
  'posts.photo': 'Photo {number} sur {count}',
  'posts.more': 'Lire la suite',
  'posts.audience.private': 'Vous uniquement',
  'posts.audience.followers': 'Abonnés',
  'posts.delete.title': 'Supprimer cette publication\u00a0?',
  'posts.delete.keepsSail': 'La sortie est conservée.',
  'posts.cheer': 'Applaudir',
  'posts.cheered': 'Applaudi',
  'posts.cheers': '{count, plural, one {# bravo} other {# bravos}}',
  'posts.comments':
    '{count, plural, =0 {Commenter} one {# commentaire} other {# commentaires}}',
  'posts.comments.turnOff': 'Désactiver les commentaires',
  'posts.comments.turnOn': 'Activer les commentaires',
  'comments.title': 'Commentaires',
  'comments.empty': 'Pas encore de commentaires.',
  'comments.empty.sail':
    'Pas encore de commentaires. Pour parler d’un moment, ouvrez la sortie et commentez de là.',
  'comments.earlier': 'Afficher les commentaires précédents',
  'comments.write': 'Écrire un commentaire',
  'comments.send': 'Envoyer',
  'comments.all': 'Tout voir',
  'comments.pin': 'Commenter l’instant {time}',
  'comments.pinnedTo': 'Épinglé à {time}',
  'comments.unpin': 'Retirer le moment',
  'comments.show': 'Voir {time} sur la trace',
  'comments.menu': 'Commentaire de {name}',
  'comments.delete': 'Supprimer ce commentaire ?',
  'cheerers.title': 'Bravos',
  'cheerers.empty': 'Pas encore de bravos.',
  'inbox.title': 'Notifications',
  'inbox.bell':
    '{count, plural, =0 {Notifications} other {Notifications, # à lire}}',
  'inbox.new': 'Nouvelles',
  'inbox.earlier': 'Plus tôt',
  'inbox.decline': 'Refuser',
  'inbox.empty':
    'Les bravos, les commentaires et les nouveaux abonnés s’affichent ici.',
  'inbox.settings': 'Choix des notifications',
  'inbox.settings.hint':
    'Ce que vous désactivez n’arrive ni dans la liste ni sur le téléphone.',
  'inbox.kind.cheer': 'Bravos',
  'inbox.kind.comment': 'Commentaires',
  'inbox.kind.follow': 'Nouveaux abonnés',
  'inbox.kind.request': 'Demandes d’abonnement',
  'inbox.kind.crew': 'Ajout à un équipage',
  'inbox.kind.entry': 'Inscriptions acceptées ou refusées',
  'inbox.kind.results': 'Résultats publiés',
  'inbox.kind.nearby': 'Qui a navigué sur le même plan d’eau',

  'privacy.section': 'Confidentialité',
  'privacy.zone': 'Zone privée',
  'privacy.zones': 'Zones privées',
  'privacy.count': '{count, plural, =0 {Aucune} one {# zone} other {# zones}}',
  'privacy.home': 'Port d’attache',
  'privacy.add': 'Ajouter une zone',
  'privacy.name': 'Nom',
  'privacy.about':
    'Gardez une zone partout où reste votre bateau, jusqu’à {max}. Personne d’autre ne voit cette liste.',
  'privacy.full':
    'Vous avez déjà {max} zones. Supprimez-en une pour en ajouter une autre.',
  'privacy.zoomIn': 'Touchez près de votre port pour zoomer dessus.',
  'privacy.unplaced': 'Placez d’abord la zone sur la carte.',
  'privacy.unseen':
    'Vérifiez sur la carte que le cercle couvre votre place, puis enregistrez à nouveau.',
  'privacy.zone.hint':
    'Masquent où se trouve votre bateau dans tous vos partages',
  'privacy.zone.none': 'Aucune',
  'privacy.approval': 'Valider les nouveaux abonnés',
  'privacy.approval.hint': 'Il faut votre accord pour vous suivre.',
  'privacy.matching': 'Trouver d’autres bateaux sur mon plan d’eau',
  'privacy.matching.hint':
    'Ceux qui l’activent aussi voient vos sorties publiques faites au même endroit et au même moment que les leurs, et vous voyez les leurs.',
  'privacy.chart': 'Carte de la zone privée',
  'privacy.centre': 'Centre de la zone',
  'privacy.pick': 'Touchez la carte à votre place de port pour placer la zone.',
  'privacy.fromSail': 'Centrer au début de ma dernière sortie',
  'privacy.fromGps': 'Centrer sur ma position',
  'privacy.radius': 'Rayon',
  'privacy.smaller': 'Réduire la zone',
  'privacy.larger': 'Agrandir la zone',
  'privacy.preview':
    'Touchez pour déplacer la zone. Personne d’autre ne voit les pointillés.',
  'privacy.explanation':
    'Personne d’autre ne voit vos traces dans la zone, anciennes ou nouvelles. La coupe tombe un peu hors du cercle et décentrée, pour que les bouts ne désignent pas votre place de port.',
  'privacy.moved.title': 'Et l’ancien emplacement\u00a0?',
  'privacy.moved.keep': 'Le garder masqué',
  'privacy.moved.keep.hint': 'Il devient une zone à part.',
  'privacy.moved.show': 'Ne plus le masquer',
  'privacy.moved.name': '{name} (avant)',
  'privacy.remove': 'Retirer la zone',
  'privacy.remove.title': 'Supprimer la zone « {name} »\u00a0?',
  'privacy.remove.message':
    'Toutes les sorties que vous avez partagées y montreront leur trace exacte.',
  'privacy.remove.confirm': 'Retirer',

  'privacyStatus.title': 'Ce que voient les autres',
  'privacyStatus.empty':
    'Rien n’est en attente. Le serveur a tous vos changements de confidentialité.',
  'privacyStatus.waiting': 'Pas encore en vigueur',
  'privacyStatus.change.block': 'Bloquer',
  'privacyStatus.change.unblock': 'Débloquer',
  'privacyStatus.change.approve': 'Accepter un abonné',
  'privacyStatus.change.remove': 'Retirer un abonné',
  'privacyStatus.change.approval':
    'Modifier l’approbation des nouveaux abonnés',
  'privacyStatus.change.matching': 'Modifier la recherche d’autres bateaux',
  'privacyStatus.change.zone': 'Définir une zone privée',
  'privacyStatus.change.zoneDeletion': 'Supprimer une zone privée',
  'privacyStatus.change.visibility': 'Changer qui voit une sortie',
  'privacyStatus.change.trim': 'Raccourcir une sortie',
  'privacyStatus.change.sailDeletion': 'Supprimer une sortie',
  'privacyStatus.change.postVisibility': 'Changer qui voit une publication',
  'privacyStatus.change.postDeletion': 'Supprimer une publication',
  'privacyStatus.held': 'Masqué depuis une restauration',
  'privacyStatus.held.body':
    'Le serveur est revenu à son état du {backedUpAt}. Ce que vous avez masqué, supprimé ou bloqué depuis est peut-être revenu. Vérifiez ceci, puis réaffichez votre compte.',
  'privacyStatus.raceTracks': 'Traces en course',
  'privacyStatus.settings': 'Zones privées et blocages',
  'privacyStatus.release': 'Réafficher mon compte',
  'privacyStatus.release.blocked':
    'Les changements ci-dessous doivent d’abord atteindre le serveur.',
  'privacyStatus.release.title': 'Avez-vous tout vérifié\u00a0?',
  'privacyStatus.release.message':
    'Les autres verront vos sorties, publications et traces en course selon leurs réglages actuels.',
  'privacyStatus.release.confirm': 'Afficher',

  'profile.edit': 'Modifier le profil',
  'profile.name': 'Nom',
  'profile.name.hint': 'Les autres marins voient votre nom et votre photo.',
  'profile.noBoats':
    'Ajoutez votre bateau pour avoir un équipage et une check-list.',
  'profile.noPosts': 'Partagez une photo, un entraînement ou une course.',
  'profile.post': 'Écrire une publication',

  'push.channel': 'Rappels et actualités',
  'push.eventSoon': 'Le départ est à {time}.',
  'push.accepted': 'L’inscription de {boat} est acceptée.',
  'push.follower': '{name} vous suit désormais',
  'push.declined': 'L’inscription de {boat} a été refusée.',
  'push.results': 'Les résultats sont publiés.',
  'push.cheer':
    '{others, plural, =0 {{name} a applaudi votre publication} one {{name} et # autre personne ont applaudi votre publication} other {{name} et # autres personnes ont applaudi votre publication}}',
  'push.comment': '{name} a commenté',
  'push.request': '{name} demande à vous suivre',
  'push.crew': '{name} vous a fait rejoindre un équipage',
  'push.nearby': '{name} a aussi navigué ici',

  'race.status.scheduled': 'Programmée',
  'race.status.live': 'En direct',
  'race.status.finished': 'Terminée',
  'race.status.official': 'Officiel',
  'race.registration.pending': 'En attente d’acceptation',
  'race.registration.accepted': 'Acceptée',
  'race.registration.withdrawn': 'Annulée',
  'race.code.DNF': 'N’a pas fini',
  'race.code.DNS': 'N’a pas pris le départ',
  'race.code.OCS': 'Départ prématuré',
  'race.event': 'Épreuve',
  'race.noEvent': 'Aucune épreuve',
  'race.course': 'Parcours',
  'race.start': 'Départ',
  'race.finish': 'Arrivée',
  'race.onTheWater': 'En temps réel, sans handicap',
  'race.official': 'Résultats officiels',
  'race.noSignal': 'Pas de signal',
  'race.positionPrivate': 'Position privée',
  'race.retired': 'Abandon',
  'race.finished': 'Arrivé',
  'race.toMark': 'Vers la marque {number}',
  'race.toFinish': 'Vers l’arrivée',
  'race.unnumbered': 'Sans numéro de voile',
  'race.formerEntry': 'Ancien concurrent',
  'race.banner.sending': 'Envoi de votre position à {event}',
  'race.banner.connecting':
    'Connexion à {event}. Les positions partiront dès que le téléphone captera.',
  'race.banner.boatInUse':
    'Un autre téléphone émet pour ce bateau. Celui-ci prendra le relais s’il se tait.',
  'race.banner.privacyPending':
    'Rien n’est envoyé à {event} tant que votre changement de confidentialité n’a pas atteint le serveur.',
  'race.banner.heldBack':
    'Vous êtes peut-être près d’un poste d’amarrage\u00a0: {event} recevra votre position quand vous aurez repris la route.',
  'race.banner.paused':
    'Rien n’est envoyé à {event} tant que l’enregistrement est en pause.',
  'race.berth.hidden':
    'Une nouvelle zone privée masque l’endroit où votre bateau était à l’arrêt.',
  'race.berth.show': 'Montrer',
  'race.berth.title': 'Montrer cet endroit\u00a0?',
  'race.berth.message':
    'La zone est supprimée. Toute personne connectée verra cet endroit précis, en direct et dans le replay.',
  'race.leave': 'Quitter la course',
  'race.retire': 'Abandonner',
  'race.retire.hint':
    'Le bateau passe en fin de classement. L’enregistrement continue.',
  'race.stopSending': 'Seulement arrêter l’envoi',
  'race.stopSending.hint':
    'Un autre téléphone à bord peut prendre le relais. L’enregistrement continue.',
  'race.retire.untold':
    'L’envoi est arrêté, mais le serveur est injoignable. Signalez votre abandon au comité de course.',
  'race.join': 'Participer',
  'race.join.which': 'Sur quel bateau êtes-vous\u00a0?',
  'race.join.title': 'Envoyer votre position\u00a0?',
  'race.join.message':
    'L’enregistrement démarre et votre position est envoyée toutes les 5 secondes. Toute personne connectée verra le bateau, en direct et dans le replay, quelle que soit la visibilité de la sortie.',
  'race.join.messageInZone':
    'L’enregistrement démarre et votre position est envoyée toutes les 5 secondes. Toute personne connectée verra le bateau, en direct et dans le replay, quelle que soit la visibilité de la sortie.\n\nUne partie du parcours est dans votre zone privée. Le bateau y apparaît en «\u00a0position privée\u00a0», mais les autres voient quand il enroule une marque ou arrive.',
  'race.join.confirm': 'Participer',
  'race.join.noLocation':
    'Sailtrack a besoin de votre position exacte pour rejoindre une course. Autorisez-la dans l’onglet Sortie.',
  'race.join.unsaved':
    'Gardez ou supprimez d’abord votre dernier enregistrement, dans l’onglet Sortie.',
  'race.behind': '{distance} de retard',

  'record.record': 'Démarrer',
  'record.promise': 'Fonctionne écran verrouillé et sans réseau.',
  'record.promiseInBrowser':
    'Dans un navigateur, gardez cet onglet au premier plan.',
  'record.why.title': 'Sailtrack a besoin de votre position',
  'record.why.message':
    'Il dessine votre trace grâce au GPS, de Démarrer à Arrêter, même écran verrouillé. Une sortie reste privée tant que vous ne la partagez pas.',
  'record.why.confirm': 'Continuer',
  'record.pause': 'Pause',
  'record.resume': 'Reprendre',
  'record.stop': 'Arrêter',
  'record.time': 'Durée',
  'record.distance': 'Distance',
  'record.sog': 'Vitesse (SOG)',
  'record.cog': 'Route (COG)',
  'record.trackSoFar': 'Votre trace jusqu’ici',
  'record.waitingForGps':
    'En attente du GPS. Il lui faut une vue dégagée du ciel.',
  'record.interrupted':
    'Le téléphone a fermé Sailtrack pendant l’enregistrement. Votre trace jusque-là est à l’abri\u00a0: reprenez-la, ou arrêtez et enregistrez.',
  'record.keptForAccount':
    'Cet enregistrement reste sur le téléphone. Pour le garder, connectez-vous au compte qui l’a commencé.',
  'record.gps.searching': 'Pas de signal GPS',
  'record.gps.poor': 'GPS trop faible',
  'record.gps.accuracy': 'GPS ±{accuracy}',
  'record.mySails': 'Mes sorties',
  'record.empty':
    'Pas encore de sortie. Enregistrez-en une, ou importez la trace d’un autre appareil.',
  'record.trySample': 'Essayer un exemple',
  'record.sample': 'Exemple simulé',
  'record.import': 'Importer une trace',
  'import.reading': 'Lecture de {name}\u00a0: {share, number, percent}',
  'import.analysing': 'Analyse de {name}',
  'import.failed': 'Impossible d’importer {name}',
  'import.added':
    '{count, plural, one {# sortie importée.} other {# sorties importées.}}',
  'import.addedAndTrimmed':
    '{count, plural, one {# sortie importée.} other {# sorties importées.}} Un trajet routier a été coupé\u00a0; Modifier permet de le rétablir.',
  'import.skipped':
    '{count, plural, one {# fichier a été ignoré} other {# fichiers ont été ignorés}}',
  'import.clock.question':
    'Quand cette sortie a-t-elle commencé, en heure locale\u00a0?',
  'import.clock.noZone.other':
    'Le fichier n’indique pas de fuseau. Ses heures sont locales.',
  'import.clock.noZone.written': 'Ses heures sont en UTC.',
  'import.clock.rollover.other':
    'Un ancien GPS peut retarder de 1 024 semaines.',
  'import.clock.rollover.written': 'Comme dans le fichier.',
  'import.clock.unset': 'Ce fichier n’a pas de vraie date',
  'import.clock.unset.why':
    'L’horloge de l’appareil n’était pas réglée. Indiquez quand la sortie a commencé, le reste suivra.',
  'import.clock.unset.give': 'Indiquer la date',
  'import.known':
    '{count, plural, one {Vous avez déjà cette sortie.} other {Vous avez déjà ces # sorties.}}',
  'import.unreadable': 'Impossible de l’ouvrir.',
  'import.mine.question': 'Quel est votre bateau ?',
  'import.mine.none': 'Aucun',
  'import.mine.hint':
    'Les bateaux des autres restent sur cet appareil, hors de votre saison et de votre fil.',
  'setClock.title': 'Début de la sortie',
  'setClock.hint':
    'Indiquez la date et l’heure du début de la trace, à l’heure du lieu de la sortie. Toutes les autres heures suivent.',
  'setClock.time': 'Heure locale',
  'setClock.time.hint': 'Par exemple 14:05 ou, à la seconde, 14:05:30.',
  'setClock.rollover': 'Un ancien GPS peut retarder de 1 024 semaines.',
  'setClock.rollover.add': 'Les ajouter',
  'setClock.future': 'Ce moment n’est pas encore arrivé.',
  'setClock.section': 'Horloge',
  'setClock.row': 'Corriger la date ou l’heure',
  'setClock.begins': 'La trace commence le {time}',

  'recording.recording': 'En cours',
  'recording.paused': 'En pause',
  'recording.stopped': 'À enregistrer',
  'recording.strip':
    '{status}. Route {course}, vitesse {speed}, distance {distance}.',
  'recording.diskFull':
    'Le stockage du téléphone est plein. Ce qui est enregistré est à l’abri, mais libérez vite de la place ou la suite risque d’être perdue.',
  'recording.writeFailed':
    'Sailtrack ne peut pas écrire dans le stockage du téléphone. Ce qui est enregistré est à l’abri, mais la suite risque d’être perdue si l’app se ferme.',

  'registrations.none': 'Aucun bateau n’est encore inscrit.',
  'registrations.refresh': 'Actualiser',
  'registrations.accept': 'Accepter {boat}',
  'registrations.decline': 'Refuser {boat}',
  'registrations.acceptAll':
    '{count, plural, one {Accepter # bateau en attente} other {Accepter les # bateaux en attente}}',

  'replay.chart': 'Carte du replay',
  'replay.time': 'Heure',
  'replay.play': 'Lecture',
  'replay.pause': 'Pause',
  'replay.rate': 'Vitesse du replay',
  'replay.earlier': '{name}\u00a0: plus tôt',
  'replay.later': '{name}\u00a0: plus tard',
  'replay.showAll': 'Afficher tout le parcours',

  'report.title.post': 'Signaler une publication',
  'report.title.comment': 'Signaler un commentaire',
  'report.title.sailor': 'Signaler un marin',
  'report.explanation':
    'Votre signalement va à la personne qui gère ce serveur. {name} ne saura pas qui l’a envoyé.',
  'report.reason': 'Quel est le problème\u00a0?',
  'report.reason.spam': 'Spam ou publicité',
  'report.reason.abuse': 'Injures ou harcèlement',
  'report.reason.unsuitable': 'Contenu explicite ou violent',
  'report.reason.privacy': 'Atteinte à la vie privée',
  'report.reason.other': 'Autre chose',
  'report.reason.missing': 'Choisissez un motif.',
  'report.note': 'Précisions',
  'report.submit': 'Envoyer le signalement',
  'report.sent': 'Merci. Votre signalement a été envoyé.',

  'results.none': 'Aucun résultat n’a encore été publié.',
  'results.seeStandings': 'Voir le classement',

  'sail.nothingVisible': 'Cette sortie n’a pas de trace à afficher.',
  'sail.allHidden':
    'Cette sortie se trouve entièrement dans une zone privée : sa trace et ses chiffres ne sont pas affichés.',
  'sail.delete.title': 'Supprimer cette sortie\u00a0?',
  'sail.delete.message':
    '«\u00a0{title}\u00a0» et ses publications disparaîtront pour de bon, sur tous vos appareils.',
  'sail.distance': 'Distance',
  'sail.duration': 'Durée',
  'sail.topSpeed': 'Vit. max.',
  'sail.tacks': 'Virements',
  'sail.port': 'Bâbord',
  'sail.starboard': 'Tribord',
  'sail.clock': 'Heure',
  'sail.sog': 'SOG',
  'sail.cog': 'COG',
  'sail.vmg': 'VMG',
  'sailRaces.race': 'Course {number}',
  'sailRaces.leg':
    '{kind, select, beat {Près} run {Portant} other {Travers}} {number}',
  'sailRaces.mark': 'Marque {number}',
  'sailRaces.start': 'Départ',
  'sailRaces.finish': 'Arrivée',
  'windPlate.from': 'Vent {direction}',
  'windPlate.about': 'Vent d’environ {direction}',
  'windPlate.windUp': 'Vent en haut',
  'windPlate.northUp': 'Nord en haut',

  'sailDetail.title': 'Sortie',
  'sailDetail.chart': 'Carte de la sortie',
  'sailDetail.replay': 'Replay',
  'sailDetail.enlarge': 'Agrandir la carte',
  'sailDetail.shrink': 'Réduire la carte',
  'sailDetail.showAll': 'Tout réafficher',
  'sailDetail.key': 'Légende et couleurs',
  'sailDetail.key.boat': 'Le bateau, à l’heure affichée',
  'sailDetail.key.wind':
    'Le vent. Touchez-le pour mettre le vent ou le nord en haut',
  'sailDetail.key.shift': 'Bascule',
  'sailDetail.key.line': 'Ligne de départ',
  'sailDetail.key.mark': 'Marque, là où elle a été passée',
  'sailDetail.key.behind': 'Le reste de la trace',
  'sailDetail.key.idle': 'En virage, à l’arrêt ou au moteur',
  'sailDetail.key.highlight': 'Ce que vous avez touché',
  'sailDetail.key.comment': 'Un commentaire',
  'sailDetail.key.hidden': 'Masqué aux autres',
  'sailDetail.colours': 'Couleurs de la trace',
  'sailDetail.colours.side': 'Par amure',
  'sailDetail.colours.speed': 'Par vitesse',
  'sailDetail.races': 'Courses',
  'sailDetail.day': 'Journée',
  'sailDetail.verdict': 'Bilan',
  'sailDetail.wind': 'Vent',
  'sailDetail.analysis': 'Analyse',
  'sailDetail.stretch': 'Chiffres pour',
  'sailDetail.stretch.whole': 'Toute la sortie',
  'sailDetail.stretch.chosen': 'De {from} à {to}',
  'sailDetail.stretch.choose': 'Choisir une portion…',
  'sailDetail.wind.enter': 'Saisir le vent',
  'sailDetail.wind.correct': 'Corriger le vent',
  'sailDetail.question': 'D’où venait le vent\u00a0?',
  'sailDetail.question.point':
    '{deg, select, 45 {Nord-est} 90 {Est} 135 {Sud-est} 180 {Sud} 225 {Sud-ouest} 270 {Ouest} 315 {Nord-ouest} other {Nord}}',
  'sailDetail.question.arrow': 'Flèche du vent\u00a0: {point}',
  'sailDetail.question.likelier':
    'Plus probable pour ce bateau\u00a0: {point}.',
  'sailDetail.question.neither': 'Aucun des deux\u00a0: saisir le vent',
  'sailDetail.question.unsaved':
    'Choisissez-en un pour voir les virements et les bords. Votre choix n’est pas enregistré.',
  'sailDetail.question.picked': 'Affiché avec le vent que vous avez choisi.',
  'sailDetail.question.again': 'Choisir à nouveau',
  'sailDetail.start': 'Départ à {time}',
  'sailDetail.start.behind': 'De la ligne',
  'sailDetail.start.over': 'Au-dessus',
  'sailDetail.start.speed': 'Au top',
  'sailDetail.sides': 'Bâbord contre tribord',
  'sailDetail.sides.all': 'Total',
  'sailDetail.sides.speed': 'Vit. moyenne',
  'sailDetail.sides.angle': 'Angle au vent',
  'sailDetail.sides.tackingAngle':
    'Entre les deux routes au près\u00a0: {angle}, sur le fond.',
  'sailDetail.upwind': 'Près',
  'sailDetail.reach': 'Travers',
  'sailDetail.downwind': 'Portant',
  'sailDetail.overTime': 'Au fil de la sortie',
  'sailDetail.speed': 'Vitesse',
  'sailDetail.windDirection': 'Direction du vent',
  'sailDetail.windEstimate': 'Vent, estimé',
  'sailDetail.windSpeed': 'Force du vent',
  'sailDetail.heel': 'Gîte',
  'sailDetail.tacks': 'Virements',
  'sailDetail.quickTacks': 'Virements enchaînés',
  'sailDetail.gybes': 'Empannages',
  'sailDetail.turns': 'Tours complets',
  'sailDetail.tack': 'Virement',
  'sailDetail.quickTack': 'Virement enchaîné',
  'sailDetail.gybe': 'Empannage',
  'sailDetail.turn': 'Manœuvre',
  'sailDetail.manoeuvre.lost': 'Perte {distance}',
  'sailDetail.manoeuvre.gained': 'Gain {distance}',
  'sailDetail.manoeuvre.unmeasured': 'Non mesuré',
  'sailDetail.manoeuvre.slowest': 'Minimum {speed}',
  'sailDetail.manoeuvre.recovery': 'Relance en {duration}',
  'sailDetail.manoeuvre.best': 'Meilleur',
  'sailDetail.manoeuvre.dayBest': 'Le meilleur du jour',
  'sailDetail.manoeuvre.worst': 'Pire',
  'sailDetail.shifts': 'Bascules de vent',
  'sailDetail.shift.left': '{angle} à gauche',
  'sailDetail.shift.right': '{angle} à droite',
  'sailDetail.lift': 'Adonnante',
  'sailDetail.header': 'Refus',
  'sailDetail.legs': 'Bords',
  'sailDetail.boards': 'Bords bâbord et tribord',
  'sailDetail.leg.vmg': 'VMG {speed}',
  'sailDetail.leg.angle': '{angle} du vent',
  'sailDetail.leg.wind': 'Vent {speed}',
  'sailDetail.leg.heel': 'Gîte {angle}',
  'sailDetail.polar': 'Polaire de vitesse',
  'sailDetail.polar.hint':
    'Vitesse moyenne à chaque angle, le vent venant du haut.',
  'sailDetail.polar.all': 'Tous vents',
  'sailDetail.showMore': 'Voir plus ({count, number})',
  'debrief.verdict': 'Où est passé le temps',
  'debrief.gun': 'Top à {time}',
  'debrief.gunAbout': 'Top vers {time}',
  'debrief.timeAbout': 'vers {time}',
  'debrief.correctGun': '{gun} : corriger',
  'debrief.correctRaces': 'Corriger les courses',
  'debrief.topic':
    '{topic, select, start {Départ} lineBias {Bout de ligne} layline {Layline} side {Côté du parcours} tacks {Virements} gybes {Empannages} rounding {Passage de marque} penalty {Tour de pénalité} capsize {Dessalage} stop {Arrêt} other {Vitesse}}',
  'debrief.wentWell': 'Réussi',
  'debrief.practise': 'À travailler',
  'debrief.course': 'Bord par bord',
  'debrief.againstLap': '{gap} sur {leg}',
  'debrief.extra': '{share, number, percent} de plus qu’en ligne droite',
  'debrief.turns':
    '{tacks, plural, =0 {} one {# virement} other {# virements}}{both, select, true { et } other {}}{gybes, plural, =0 {} one {# empannage} other {# empannages}}',
  'debrief.rounding': 'Entrée à {inSpeed}, sortie à {outSpeed}',
  'debrief.lost': 'Perte de {duration}',
  'debrief.handling': 'Manœuvres',
  'debrief.leg.sailed': 'Parcouru',
  'debrief.leg.straight': 'Ligne droite',
  'debrief.leg.vmg': 'VMG à la marque',
  'debrief.leg.turnsCost': 'Perdu en manœuvres',
  'debrief.leg.side': 'Côté, face au vent',
  'debrief.leg.sideTaken':
    '{side, select, left {Gauche} right {Droite} other {Centre}}',
  'debrief.leg.lifted': 'Sur le bord adonnant, dans les bascules',
  'debrief.leg.headers': 'Refus suivis d’un virement',
  'debrief.leg.estimated':
    'Estimés d’après la route du bateau, les adonnantes et les refus sont approximatifs.',
  'debrief.leg.countOf': '{count} sur {all}',
  'debrief.leg.overstood': 'Hors cadre',
  'debrief.start.picture': 'Les deux dernières minutes avant le top',
  'debrief.start.speeds': 'Vitesse jusqu’au top',
  'debrief.start.gun': 'Top',
  'debrief.start.full': 'Pleine vitesse',
  'debrief.start.late': 'Retard',
  'debrief.start.pin': 'Viseur',
  'debrief.start.boat': 'Comité',
  'debrief.start.favoured':
    'Le côté {end, select, pin {viseur} other {comité}} était favorable, de {distance}.',
  'debrief.start.gaveAway':
    'Partir loin de lui a coûté {distance}, environ {duration}.',
  'debrief.start.square':
    'La ligne était neutre, pour autant que le vent soit connu.',
  'debrief.start.estimated':
    'Le top est estimé d’après la trace et, sans ligne, on ne peut pas connaître le retard du bateau.',
  'debrief.start.noLine':
    'Sans ligne, on ne peut pas connaître le retard du bateau.',
  'debrief.quickTacks':
    '{count, plural, one {# virement enchaîné} other {# virements enchaînés}}',
  'debrief.otherCourse':
    'Ensemble, les bateaux montrent d’autres marques ou une autre arrivée. Comparer s’y tient.',

  'sailor.title': 'Marin',
  'sailor.menu': 'Plus d’options pour ce profil',
  'sailor.boats': 'Bateaux',
  'sailor.show': 'Afficher',
  'sailor.sails': 'Sorties',
  'sailor.posts': 'Publications',
  'sailor.sails.empty': 'Aucune sortie à afficher.',
  'sailor.posts.empty': 'Aucune publication à afficher.',

  'sailorList.followers': 'Abonnés',
  'sailorList.following': 'Abonnements',
  'sailorList.requests': 'Demandes d’abonnement',
  'sailorList.blocked': 'Marins bloqués',
  'sailorList.followers.empty': 'Pas encore d’abonnés.',
  'sailorList.following.empty': 'Pas encore d’abonnements.',
  'sailorList.requests.empty': 'Personne n’attend de réponse.',
  'sailorList.blocked.empty': 'Vous n’avez bloqué personne.',
  'sailorList.approve': 'Valider',
  'sailorList.decline': 'Refuser {name}',
  'sailorList.remove': 'Retirer',
  'sailorList.waiting': 'En attente',
  'sailorList.unblock': 'Débloquer',

  'sailors.follow.none': 'Suivre',
  'sailors.follow.pending': 'En attente',
  'sailors.follow.accepted': 'Vous suivez',
  'sailors.unfollow.title': 'Ne plus suivre {name}\u00a0?',
  'sailors.unfollow.message':
    'Pour suivre à nouveau cette personne, il faudra son accord.',
  'sailors.unfollow.confirm': 'Ne plus suivre',
  'sailors.remove': 'Retirer des abonnés',
  'sailors.remove.title': 'Retirer {name} de vos abonnés\u00a0?',
  'sailors.remove.message':
    'Cette personne n’est pas prévenue. Elle peut vous suivre à nouveau, sauf si vous validez les nouveaux abonnés.',
  'sailors.remove.confirm': 'Retirer',
  'sailors.block.confirm': 'Bloquer',
  'sailors.block.title': 'Bloquer {name}\u00a0?',
  'sailors.block.message':
    'Vous ne pourrez plus vous suivre, vous trouver ni voir vos sorties et publications respectives. Aucun de vous ne reste dans l’équipage de l’autre. Cette personne n’est pas prévenue.',
  'sailors.block.waiting':
    'Le blocage n’a pas atteint le serveur. D’ici là, {name} peut encore voir vos sorties.',
  'sailors.block.done':
    'Vous avez bloqué {name}. Vous pouvez annuler dans les Réglages.',
  'sailors.report': 'Signaler',
  'sailors.search.name': 'Nom, série ou n° de voile',
  'sailors.search.noMatch':
    'Personne ne correspond à « {name} ». Essayez avec une partie.',
  'sailors.search.alone': 'Il n’y a encore personne à afficher.',
  'sailors.followsMe': 'Vous suit',
  'sailors.tie.crew': 'Navigue avec vous',
  'sailors.tie.raced': 'A régaté avec vous',
  'sailors.tie.entered': 'Dans votre épreuve',
  'sailors.tie.friendOfFriend': 'Profil suivi par un ami',
  'sailors.share': 'Partager ce profil',
  'sailors.followers': '{count, plural, one {# abonné} other {# abonnés}}',
  'sailors.following':
    '{count, plural, one {# abonnement} other {# abonnements}}',
  'sailors.season': 'Saison {year}',
  'sailors.season.earlier': 'Saison précédente',
  'sailors.season.later': 'Saison suivante',
  'sailors.season.sails': 'Sorties',
  'sailors.season.distance': 'Distance',
  'sailors.season.hours': 'Heures',

  'sailorSearch.title': 'Trouver des marins',

  'sailTile.tacks': '{count, plural, one {# virement} other {# virements}}',
  'sailTile.hidden': 'Trace masquée (vie privée)',
  'sailTile.races': '{count, plural, one {# course} other {# courses}}',

  'sailTitle.morning': 'Sortie du matin',
  'sailTitle.afternoon': 'Sortie de l’après-midi',
  'sailTitle.evening': 'Sortie du soir',
  'sailTitle.night': 'Sortie de nuit',
  'sailTitle.sample': 'Exemple de course à Cascais',

  'saveSail.screen': 'Enregistrer la sortie',
  'saveSail.title': 'Titre',
  'saveSail.nothing':
    'Rien à enregistrer pour l’instant\u00a0: le GPS n’a pas donné de trace exploitable.',
  'saveSail.carryOn': 'Poursuivre la sortie',
  'saveSail.discard': 'Supprimer la sortie',
  'saveSail.discard.title': 'Supprimer cette sortie\u00a0?',
  'saveSail.discard.message': 'Sa trace disparaîtra pour de bon.',
  'saveSail.discard.confirm': 'Supprimer',
  'saveSail.trimmed':
    'Une partie de cette trace ressemble à un trajet routier, qui pourrait mener chez vous. Elle est exclue\u00a0: la sortie va de {from} à {to}.',
  'saveSail.untrimmed':
    'Le trajet routier est conservé. Quiconque voit cette sortie verra où il mène.',
  'saveSail.undo': 'Annuler',
  'saveSail.trim': 'L’exclure',

  'sending.finished':
    'Vous avez franchi l’arrivée. Votre position n’est plus envoyée et l’enregistrement continue.',
  'sending.raceOver':
    'La course n’est plus en direct\u00a0: votre position n’est plus envoyée.',
  'sending.refused':
    'Vous ne pouvez plus émettre pour ce bateau\u00a0: votre position n’est plus envoyée.',
  'sending.berthHidden':
    'Une nouvelle zone privée masque l’endroit où vous avez fait halte.',

  'settings.title': 'Réglages',
  'settings.display': 'Affichage',
  'settings.language': 'Langue',
  'settings.language.phone': 'Celle du téléphone',
  'settings.units': 'Unités',
  'settings.units.nautical': 'nd, NM',
  'settings.units.metric': 'km/h, km',
  'settings.units.imperial': 'mi/h, mi',
  'settings.night': 'Mode nuit',
  'settings.night.hint':
    'Rouge sur noir, pour préserver votre vision de nuit. Auto suit le coucher et le lever du soleil là où vous êtes.',
  'settings.night.auto': 'Auto',
  'settings.night.on': 'Activé',
  'settings.night.off': 'Désactivé',
  'settings.racing': 'Régate',
  'settings.startAssistant': 'Assistant de départ',
  'settings.startAssistant.hint':
    'Distance et temps jusqu’à la ligne, depuis la Carte.',
  'settings.startAssistant.warningTitle': 'Vérifiez vos règles de classe',
  'settings.startAssistant.warning':
    'De nombreuses classes interdisent les aides électroniques en course. Vérifiez l’avis de course et vos règles de classe avant d’utiliser l’assistant de départ.',
  'settings.startAssistant.confirm': 'Activer',
  'settings.bowOffset': 'Distance à l’étrave (m)',
  'settings.bowOffset.hint': 'Du téléphone à l’étrave, de 0 à {max} m.',
  'settings.about': 'À propos',
  'settings.account.title': 'Compte',
  'settings.account.signOut': 'Se déconnecter',
  'settings.account.signOutQuestion': 'Se déconnecter\u00a0?',
  'settings.account.unsent':
    '{count, plural, one {# sortie ou modification n’a pas été envoyée. Elle reste} other {# sorties ou modifications n’ont pas été envoyées. Elles restent}} sur ce téléphone jusqu’à votre prochaine connexion à ce compte.',

  'sharePhoto.title': 'Partager une photo',
  'sharePhoto.averageSpeed': 'Vit. moyenne',
  'sharePhoto.backgrounds': 'Avec un fond',
  'sharePhoto.transparent': 'Transparent, à poser sur une photo',
  'sharePhoto.preview': 'Aperçu\u00a0: {style}',
  'sharePhoto.cut.mine':
    'Votre zone privée est retirée de la trace et des chiffres.',
  'sharePhoto.cut.owner':
    'La zone privée du propriétaire est retirée de la trace et des chiffres.',
  'sharePhoto.cut.both':
    'Votre zone privée et celle du propriétaire sont retirées de la trace et des chiffres.',
  'sharePhoto.tooShort':
    'Cette sortie reste si près de son départ ou de son arrivée que masquer l’endroit ne laisse rien. La trace entière le montrerait.',
  'sharePhoto.showWhole': 'Utiliser la trace entière',
  'sharePhoto.allHidden':
    'Cette sortie est entièrement dans une zone privée\u00a0: il n’y a rien à montrer.',
  'sharePhoto.cutPending':
    'Il faut d’abord retirer la zone privée du propriétaire. Réessayez une fois en ligne et la sortie envoyée.',
  'sharePhoto.covered': 'Ces images sont en couleurs.',
  'sharePhoto.uncover': 'Les afficher',
  'sharePhoto.save': 'Enregistrer',
  'sharePhoto.saved': 'L’image est enregistrée.',
  'sharePhoto.share': 'Partager',
  'sharePhoto.style.chart': 'Carte',
  'sharePhoto.style.night': 'Nuit',
  'sharePhoto.style.compass': 'Compas',
  'sharePhoto.style.logbook': 'Livre de bord',
  'sharePhoto.style.photo': 'Votre photo',
  'sharePhoto.style.sunset': 'Couchant',
  'sharePhoto.style.blueprint': 'Plan',
  'sharePhoto.style.signals': 'Pavillons',
  'sharePhoto.style.instrument': 'Instrument',
  'sharePhoto.style.postcard': 'Carte postale',
  'sharePhoto.style.classic': 'Classique',
  'sharePhoto.style.ink': 'Encre',
  'sharePhoto.style.headline': 'Gros titre',
  'sharePhoto.style.corner': 'Coin',
  'sharePhoto.style.badge': 'Écusson',
  'sharePhoto.style.speed': 'Vitesse',
  'sharePhoto.style.sides': 'Amures',
  'sharePhoto.style.trace': 'Courbe',
  'sharePhoto.style.neon': 'Néon',
  'sharePhoto.style.label': 'Étiquette',

  'sharing.post': 'Publier dans le fil',
  'sharing.end.start': 'Masquer mon point de départ',
  'sharing.end.finish': 'Masquer mon point d’arrivée',
  'sharing.end.both': 'Masquer mon départ et mon arrivée',
  'sharing.end.stopover': 'Masquer mes escales',
  'sharing.end.zone':
    'Ajoute ici {count, plural, one {une zone privée} other {# zones privées}}. Personne d’autre n’y voit vos traces. Vous pouvez modifier cela dans les Réglages.',
  'sharing.end.trim':
    'Vous ne pouvez pas avoir plus de {max} zones privées : la partie en pointillé est donc retirée de cette sortie.',
  'sharing.end.shown': 'Quiconque voit cette sortie verra cet endroit précis.',
  'sharing.check': 'Vérifier d’abord sur la carte',
  'sharing.check.hint':
    'Sans connexion, les amarrages et les escales ne peuvent pas tous être trouvés. Avant que quiconque voie cette sortie, ceux qui le seront seront masqués par une zone privée.',
  'berthCheck.zoneAdded':
    'Une nouvelle zone privée masque votre passage à terre dans «\u00a0{title}\u00a0».',
  'berthCheck.trimmed':
    'Faute de place pour une zone privée, «\u00a0{title}\u00a0» a été raccourcie pour masquer votre passage à terre.',
  'berthCheck.madePrivate':
    'Faute de place pour une zone privée masquant votre passage à terre, «\u00a0{title}\u00a0» est devenue privée.',
  'sharing.approval': 'Valider les nouveaux abonnés',
  'sharing.approval.hint':
    'Sans cela, n’importe qui peut vous suivre et voir cette sortie.',
  'sharing.asOthers': 'Voir comme les autres',
  'sharing.asOthers.cut':
    'La partie en pointillés de la trace leur est masquée.',
  'sharing.asOthers.whole': 'Aucune zone privée ne masque cette trace.',
  'sharing.asOthers.public':
    'Voici tout ce que les autres marins reçoivent de cette sortie.',
  'sharing.asOthers.followers':
    'Voici tout ce que vos abonnés reçoivent de cette sortie.',
  'sharing.asOthers.private':
    'Cette sortie est privée. Si vous la partagiez, les autres recevraient ceci.',
  'sharing.asOthers.behind':
    'Vos dernières modifications n’ont pas atteint le serveur et n’apparaissent donc pas ici.',
  'sharing.followers.none': 'Personne ne vous suit encore.',
  'sharing.followers.title': 'Qui vous suit actuellement',
  'sharing.followers.more': '{names} et d’autres',

  'signIn.create': 'Créer le compte',
  'signIn.name': 'Votre nom',
  'signIn.nameHint':
    'Les autres marins voient votre nom, jamais votre adresse e-mail.',
  'signIn.email': 'E-mail',
  'signIn.password': 'Mot de passe',
  'signIn.passwordHint':
    'Au moins {min, plural, one {# caractère} other {# caractères}}.',
  'signIn.showPassword': 'Afficher le mot de passe',
  'signIn.hidePassword': 'Masquer le mot de passe',
  'signIn.toCreate': 'Créer un compte',
  'signIn.toSignIn': 'J’ai déjà un compte',
  'signIn.offerAccount': 'Pas de compte à cette adresse\u00a0?',
  'signIn.offerAccountAction': 'En créer un',
  'signIn.expired':
    'Votre session a pris fin. Reconnectez-vous\u00a0: ce qui n’était pas envoyé est à l’abri sur ce téléphone.',
  'signIn.provider': 'Continuer avec {provider}',
  'signIn.providerNotSetUp': '{provider}\u00a0: non configuré sur ce serveur',
  'signIn.providerElsewhere': '{provider}\u00a0: indisponible ici',
  'signIn.asGuest': 'Continuer sans compte',
  'signIn.asGuestHint':
    'L’enregistrement, l’analyse et la carte fonctionnent sans compte. Vos sorties rejoindront votre compte à la connexion.',
  'signIn.server.title': 'Serveur',
  'signIn.server.address': 'Adresse du serveur',
  'signIn.server.hint':
    'Votre club a peut-être le sien. Votre compte et vos sorties y sont conservés.',
  'signIn.server.invalid': 'Saisissez une adresse comme sail.example.org.',
  'signIn.server.unencrypted':
    'Cette adresse n’est pas chiffrée. Ne l’utilisez que sur un réseau de confiance.',
  'signIn.server.useOwn': 'Utiliser le serveur par défaut',
  'signIn.forgot.link': 'Mot de passe oublié\u00a0?',
  'signIn.forgot.title': 'Mot de passe oublié',
  'signIn.forgot.hint':
    'Nous vous enverrons par e-mail un lien pour choisir un nouveau mot de passe.',
  'signIn.forgot.send': 'Envoyer le lien',
  'signIn.forgot.sent':
    'S’il existe un compte pour {email}, un lien est en route.',
  'signIn.reset.title': 'Nouveau mot de passe',
  'signIn.reset.password': 'Nouveau mot de passe',
  'signIn.reset.done':
    'Votre mot de passe est changé. Connectez-vous avec le nouveau.',

  'signInPrompt.text': 'Connectez-vous pour naviguer avec les autres',
  'signInPrompt.signIn': 'Se connecter',

  'startAssistant.title': 'Départ',
  'startAssistant.toGun': 'Avant le top',
  'startAssistant.sinceGun': 'Depuis le top',
  'startAssistant.preset': '{minutes} min',
  'startAssistant.sync': 'Synchro',
  'startAssistant.stop': 'Arrêter',
  'startAssistant.stopTitle': 'Arrêter le compte à rebours\u00a0?',
  'startAssistant.distance': 'Étrave à la ligne',
  'startAssistant.over': 'AU-DESSUS',
  'startAssistant.metres': 'm',
  'startAssistant.seconds': 's',
  'startAssistant.timeToLine': 'Temps ligne',
  'startAssistant.timeToBurn': 'Temps à tuer',
  'startAssistant.late': 'Retard',
  'startAssistant.favoured.pin': 'Viseur favorable de {advantage}',
  'startAssistant.favoured.boat': 'Comité favorable de {advantage}',
  'startAssistant.square': 'La ligne est neutre',
  'startAssistant.needsWind': 'Saisissez le vent pour voir le côté favorable',
  'startAssistant.needsLine':
    'Allez à chaque extrémité de la ligne et pointez-la, ou chargez la ligne d’une épreuve.',
  'startAssistant.needs.pin': 'Pointez maintenant le viseur.',
  'startAssistant.needs.boat': 'Pointez maintenant le comité.',
  'startAssistant.drawing':
    'La ligne, longue de {length}, avec le parcours au-dessus',
  'startAssistant.courseSide': 'Côté parcours',
  'startAssistant.end.pin': 'Viseur',
  'startAssistant.end.boat': 'Comité',
  'startAssistant.ping.pin': 'Pointer viseur',
  'startAssistant.ping.boat': 'Pointer comité',
  'startAssistant.pinged.pin': 'Viseur pointé',
  'startAssistant.pinged.boat': 'Comité pointé',
  'startAssistant.noFix': 'Non pointé\u00a0: pas encore de position GPS.',
  'startAssistant.staleFix':
    'Non pointé\u00a0: la position GPS est trop ancienne. Attendez la suivante.',
  'startAssistant.poorFix':
    'Non pointé\u00a0: la position GPS n’est pas précise à {accuracy} près. Donnez au téléphone une vue dégagée du ciel.',
  'startAssistant.sameSpot':
    'Non pointé\u00a0: vous êtes encore à l’autre extrémité de la ligne.',
  'startAssistant.wind': 'Vent du (° vrais)',
  'startAssistant.windRange': 'Saisissez de 0 à 360.',
  'startAssistant.windLeft': 'Vent {step}° à gauche',
  'startAssistant.windRight': 'Vent {step}° à droite',
  'startAssistant.load': 'Charger la ligne d’une épreuve',
  'startAssistant.noEvents':
    'Aucune des épreuves où vos bateaux sont inscrits n’a encore de ligne de départ.',
  'startAssistant.loaded': 'Ligne chargée',
  'startAssistant.swap': 'Inverser le côté parcours',
  'startAssistant.clear': 'Effacer la ligne',
  'startAssistant.notRecording':
    'Enregistrez pour avoir le bilan de ce départ.',
  'startAssistant.record': 'Démarrer',

  'sync.phoneOnly': 'Sur ce téléphone',
  'sync.local': 'En attente d’envoi',
  'sync.uploading': 'Envoi en cours',
  'sync.synced': 'Synchronisée',
  'sync.failed': 'Non envoyée',
  'sync.privacyWaiting':
    '{count, plural, one {Un changement de confidentialité n’a} other {# changements de confidentialité n’ont}} pas atteint le serveur. Les autres voient encore ce qu’ils voyaient avant.',
  'sync.held':
    'Le serveur a été restauré depuis une sauvegarde. Personne ne voit votre profil, vos sorties ni vos publications avant que vous les ayez vérifiés.',
  'sync.details': 'Détails',
  'sync.offline':
    'Vous êtes hors ligne. Ce que vous voyez n’est peut-être plus à jour.',
  'sync.savedCopy': 'Le serveur est injoignable. Voici l’état du {savedAt}.',

  'trackFile.empty': 'Le fichier est vide.',
  'trackFile.tooLarge': 'Le fichier dépasse la limite de {maxMb, number} Mo.',
  'trackFile.tooManyPoints':
    'Le fichier compte plus de {maxPoints, number} points.',
  'trackFile.unpacksTooLarge':
    'Décompressée, l’archive dépasse la limite de {maxMb, number} Mo.',
  'trackFile.tooManyFiles':
    'L’archive contient plus de {maxFiles, number} fichiers.',
  'trackFile.tooManyBoats':
    'Le fichier contient plus de {maxBoats, number} bateaux.',
  'trackFile.noTrackInArchive':
    'Cette archive ne contient aucun fichier de trace.',
  'trackFile.spreadsheet':
    'C’est une feuille de calcul. Enregistrez-la d’abord en CSV.',
  'trackFile.unknownFormat':
    'Ce n’est pas un fichier de trace GPX, KML, TCX, FIT, VKX, CSV ou NMEA.',
  'trackFile.damaged':
    'Ce fichier {format} est endommagé. Exportez-le à nouveau.',
  'trackFile.routeOnly':
    'Le fichier ne contient qu’une route prévue ou des waypoints, pas de trace enregistrée.',
  'trackFile.noPositions': 'Le fichier ne contient aucune position GPS.',
  'trackFile.noTimes':
    'La trace n’est pas horodatée\u00a0: impossible de calculer vitesses et virements.',
  'trackFile.fewTimes':
    'Trop peu de points sont horodatés ({timed, number} sur {points, number})\u00a0: impossible de calculer vitesses et virements.',
  'trackFile.wrongTimes':
    'Les heures de la trace sont forcément fausses\u00a0: elles datent de {year}.',
  'trackFile.tooShort':
    'La trace n’a pas deux positions précises entre lesquelles un bateau aurait pu naviguer.',
  'trackFile.noDates': 'Le fichier contient des heures, mais pas de date.',
  'trackFile.oneTime':
    'Tous les points ont la même heure : impossible de calculer les vitesses et les virements.',
  'trackFile.noColumns':
    'Le tableau doit avoir des colonnes nommées latitude, longitude et time.',
  'trackFile.unreadableTime':
    'L’heure «\u00a0{value}\u00a0» de la ligne {row} est illisible. Écrivez-la comme 2025-06-14 13:05:00.',
  'trackFile.unreadablePosition':
    'La position «\u00a0{value}\u00a0» de la ligne {row} est illisible. Écrivez-la en degrés, comme 38.6912.',
  'trackFile.ambiguousDate':
    'La date «\u00a0{value}\u00a0» de la ligne {row} peut commencer par le jour ou par le mois. Écrivez-la comme 2025-06-14.',
  'trackFile.roundedTimes':
    'Les heures ont perdu leurs secondes, comme lorsqu’un tableur enregistre le fichier. Utilisez l’original.',

  'visibility.label': 'Qui peut la voir',
  'visibility.public': 'Publique',
  'visibility.followers': 'Abonnés',
  'visibility.private': 'Privée',
  'visibility.public.hint': 'Tout marin connecté peut voir cette sortie.',
  'visibility.followers.hint': 'Seuls vos abonnés peuvent voir cette sortie.',
  'visibility.private.hint': 'Personne d’autre ne peut voir cette sortie.',
  'visibility.withoutAccount':
    'Vous uniquement. Connectez-vous pour partager vos sorties.',
};
