/** European Portuguese, in the polite third person. */
export const pt = {
  'boat.title': 'Barco',
  'boat.register': 'Adicionar barco',
  'boat.name': 'Nome',
  'boat.className': 'Classe',
  'boat.sailNumber': 'Número de vela',
  'boat.sailNumber.hint':
    'As saídas anteriores mantêm o número com que foram feitas.',
  'boat.gone': 'Este barco já não é seu, nem faz parte da tripulação.',
  'boat.crew': 'Tripulação',
  'boat.crew.hint':
    'A tripulação partilha a checklist e pode gravar saídas neste barco. A zona de privacidade do armador também corta essas saídas.',
  'boat.crew.owner': 'Armador',
  'boat.crew.add': 'Adicionar tripulante',
  'boat.crew.addThis': 'Adicionar',
  'boat.crew.aboard': 'A bordo',
  'boat.crew.remove': 'Remover {name}',
  'boat.crew.remove.title': 'Remover {name} da tripulação?',
  'boat.crew.remove.message':
    'A pessoa perde logo a checklist. As saídas dela mantêm-se.',
  'boat.crew.remove.confirm': 'Remover',
  'boat.leave': 'Sair da tripulação',
  'boat.leave.title': 'Sair da tripulação de {name}?',
  'boat.leave.message': 'Perde a checklist. As suas saídas mantêm-se.',
  'boat.delete': 'Eliminar barco',
  'boat.delete.title': 'Eliminar {name}?',
  'boat.delete.message':
    'A tripulação, a checklist e as inscrições em provas também são eliminadas. As saídas mantêm-se.',

  'boats.boat': 'Barco',
  'boats.chosen': 'Barco: {name}',
  'boats.none': 'Sem barco',
  'boats.former': 'Um barco anterior',
  'boats.checklistProgress': 'Feito: {done, number} de {count, number}',

  'calendar.date': 'Data',
  'calendar.timeHint':
    'Pelo relógio deste telemóvel, como 14:05 ou, ao segundo, 14:05:30.',
  'calendar.notTime': 'Introduza uma hora como 14:05.',
  'calendar.previous': 'Mês anterior',
  'calendar.next': 'Mês seguinte',

  'chart.ownBoat': 'A minha posição',
  'chart.lastKnown': 'Última posição conhecida',
  'chart.follow': 'Seguir a minha posição',
  'chart.zoomIn': 'Aproximar',
  'chart.zoomOut': 'Afastar',
  'chart.start': 'Largada',
  'chart.noDepths': 'Sem sondas nem boias aqui',
  'chart.depths': 'Sondas em metros. Rochas e naufrágios não são mostrados.',

  'chartAreas.title': 'Cartas sem rede',
  'chartAreas.picker': 'Área a guardar',
  'chartAreas.save': 'Guardar esta área',
  'chartAreas.extent': '{width} × {height}',
  'chartAreas.hint': '{extent}, até à escala de porto.',
  'chartAreas.tooLarge':
    'Esta área é demasiado grande. Aproxime para a guardar.',
  'chartAreas.offline': 'É preciso ter rede para guardar uma área.',
  'chartAreas.none':
    'Ainda não há áreas guardadas. Mova a carta para onde veleja e guarde-a antes de largar amarras.',
  'chartAreas.position':
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  'chartAreas.kilobytes': '{size} kB',
  'chartAreas.megabytes': '{size} MB',
  'chartAreas.saved': '{extent} · {size} · guardada em {date}',
  'chartAreas.saving': 'A guardar: {progress, number, percent} · {size}',
  'chartAreas.stalled':
    'Parou em {progress, number, percent}. Verifique a ligação e o espaço livre.',
  'chartAreas.delete': 'Eliminar {name}',
  'chartAreas.deleteTitle': 'Eliminar esta área?',
  'chartAreas.deleteMessage': 'Vai precisar de rede para a guardar de novo.',

  'checklist.title': 'Checklist',
  'checklist.of': 'Checklist de {name}',
  'checklist.empty':
    'Adicione o que verificar ou levar. Todos a bordo veem esta lista.',
  'checklist.refused':
    'Só o armador e a tripulação podem abrir a checklist do barco.',
  'checklist.newItem': 'Novo item',
  'checklist.add': 'Adicionar',
  'checklist.tickedBy': 'Marcado por {name}',
  'checklist.delete': 'Eliminar {item}',
  'checklist.delete.title': 'Eliminar este item para todos a bordo?',

  'club.title': 'Clube',
  'club.calendar': 'Calendário',
  'club.upcoming': 'Próximas',
  'club.past': 'Passadas',
  'club.none.upcoming': 'Não há provas marcadas.',
  'club.none.past': 'Ainda não se disputou nenhuma prova.',
  'club.show.upcoming': 'Ver próximas provas',
  'club.show.past': 'Ver provas passadas',
  'club.createEvent': 'Criar prova',
  'club.admins': 'Administradores',
  'club.noAdmins':
    'Este clube não tem administrador. Quem gere o servidor pode nomear um.',
  'club.addAdmin': 'Adicionar administrador',
  'club.makeAdmin': 'Nomear',
  'club.removeAdmin': 'Remover {name}',
  'club.removeAdmin.title': 'Remover {name} dos administradores?',
  'club.removeAdmin.confirm': 'Remover',

  'clubs.search': 'Procurar clubes',
  'clubs.myEvents': 'As minhas próximas provas',
  'clubs.clubs': 'Clubes',
  'clubs.none': 'Ainda não há clubes aqui.',
  'clubs.noMatch': 'Nenhum clube corresponde a «{name}».',
  'clubs.create': 'Criar um clube',
  'clubs.name': 'Nome do clube',
  'clubs.nameHint': 'Fica a administrá-lo e pode adicionar outras pessoas.',
  'clubs.youAreAdmin': 'Administra este clube',

  'common.back': 'Voltar',
  'common.cancel': 'Cancelar',
  'common.close': 'Fechar',
  'common.delete': 'Eliminar',
  'common.edit': 'Editar',
  'common.loading': 'A carregar',
  'common.ok': 'OK',
  'common.retry': 'Tentar de novo',
  'common.save': 'Guardar',

  'compose.title.new': 'Nova publicação',
  'compose.title.edit': 'Editar publicação',
  'compose.submit': 'Publicar',
  'compose.type': 'Tipo de publicação',
  'compose.text': 'Texto',
  'compose.text.placeholder': 'Como correu na água?',
  'compose.empty': 'Escreva algo, ou adicione uma foto ou uma saída.',
  'compose.photos': 'Fotos',
  'compose.photos.hint': 'Até {max}. Os dados de localização são removidos.',
  'compose.photos.leftOut':
    'Uma publicação leva {max} fotos, por isso {count, plural, one {a última ficou} other {as últimas # ficaram}} de fora.',
  'compose.photos.add': 'Adicionar fotos',
  'compose.photos.remove': 'Remover foto {number}',
  'compose.sail': 'Saída',
  'compose.sail.none': 'Sem saída associada',
  'compose.audience.private':
    'Esta saída é privada, por isso mais ninguém verá a publicação. Pode alterar isso aqui.',
  'compose.audience.onlyYou':
    'Mais ninguém vê esta publicação. Pode partilhá-la aqui.',
  'compose.audience.public':
    'Qualquer velejador com sessão iniciada pode ver esta publicação.',
  'compose.audience.followers':
    'Só os seus seguidores podem ver esta publicação.',
  'compose.rules':
    'Ao publicar, compromete-se a não incluir insultos, spam nem conteúdo explícito. As publicações podem ser denunciadas e removidas.',

  'control.about.scheduled':
    'Ponha a regata em direto antes do sinal de advertência, para os barcos poderem entrar.',
  'control.about.live':
    'Os barcos aceites podem enviar a posição, e qualquer pessoa com sessão iniciada pode assistir.',
  'control.about.finished':
    'Os barcos já não enviam. Publique os resultados quando estiverem prontos.',
  'control.about.official':
    'Os resultados são oficiais. Ainda podem ser corrigidos.',
  'control.setLive': 'Pôr em direto',
  'control.finish': 'Terminar a regata',
  'control.finish.title': 'Terminar a regata?',
  'control.finish.message':
    'Todos os telemóveis param de enviar, mesmo nos barcos ainda em regata.',
  'control.reopen': 'Voltar a pôr em direto',
  'control.gun': 'Sinal de largada',
  'control.newGun': 'Nova largada',
  'control.newGunHint': 'Após um diferimento ou uma chamada geral',
  'control.gunTime': 'Hora do sinal',
  'control.fromNow': 'A contar do momento em que toca',
  'control.inMinutes': '{minutes, plural, =0 {Agora} other {+#\u00a0min}}',
  'control.move': 'Mover uma baliza',
  'control.moveHint': 'Aplica-se a partir desse momento',
  'control.correct': 'Corrigir o percurso',
  'control.correctHint': 'Foi mal introduzido: aplica-se a toda a regata',
  'control.shorten': 'Encurtar o percurso',
  'control.shortenAt': 'Chegada na baliza {number}',
  'control.fullCourse': 'Percurso completo',

  'course.start': 'Linha de largada',
  'course.finish': 'Linha de chegada',
  'course.finishAtStart': 'Sem ela, os barcos chegam na linha de largada.',
  'course.mark': 'Baliza {number}',
  'course.gate': 'Porta {number}',
  'course.pin': 'Boia',
  'course.boat': 'Comissão',
  'course.buoy': 'Boia',
  'course.firstBuoy': 'Boia A',
  'course.secondBuoy': 'Boia B',
  'course.hint': '{part}, {buoy}: toque na carta para posicionar.',
  'course.pickHint': 'Escolha uma boia abaixo para a mover.',
  'course.incomplete':
    'Posicione todas as boias, com pelo menos {length} entre os extremos de cada linha ou porta.',
  'course.here': 'Na minha posição',
  'course.noFix': 'Ainda não há posição GPS. Tente de novo daqui a pouco.',
  'course.addMark': 'Nova baliza',
  'course.addGate': 'Nova porta',
  'course.roundAgain': 'Rondar de novo',
  'course.roundWhich': 'Que baliza se ronda de novo?',
  'course.remove': 'Remover {part}',
  'course.earlier': 'Rondar {part} mais cedo',

  'deleteAccount.title': 'Eliminar conta',
  'deleteAccount.goes':
    'Isto elimina de imediato a conta {account}, com as suas saídas, publicações, fotos, barcos e ligações a seguidores, do servidor e deste telemóvel. As saídas por enviar também são eliminadas. Não é possível anular.',
  'deleteAccount.stays':
    'Os outros velejadores mantêm as saídas que fizeram nos seus barcos. Os resultados oficiais ficam, sem o seu nome.',
  'deleteAccount.exportFirst': 'Exportar os dados primeiro',
  'deleteAccount.word': 'Escreva {word} para confirmar',
  'deleteAccount.word.wrong': 'Escreva {word}, em maiúsculas.',
  'deleteAccount.done': 'A sua conta foi eliminada.',

  'disclaimer.tagline': 'Grave uma saída.\nAprenda a cada bordo.',
  'disclaimer.accept': 'Compreendo',

  'editEvent.name': 'Nome da prova',
  'editEvent.gun': 'Hora da largada',
  'editEvent.setCourse': 'Definir o percurso',
  'editEvent.courseSummary':
    '{hasLine, select, true {Linha de largada} other {Sem linha de largada}}, {marks, plural, =0 {sem balizas} one {# baliza} other {# balizas}}',

  'editResults.prefilled':
    'Preenchido com a classificação em tempo real, sem abono. Confira cada barco com a folha de chegadas.',
  'editResults.noBoats': 'Nenhum barco foi aceite nesta prova.',
  'editResults.place': 'Lugar',
  'editResults.tie': 'Empatado com o barco acima',
  'editResults.elapsed': 'Tempo real',
  'editResults.notElapsed': 'Introduza um tempo como 42:10 ou 1:02:10.',
  'editResults.code': 'Código',
  'editResults.noCode': 'Nenhum',
  'editResults.untracked': 'Sem seguimento',
  'editResults.notSeenFinishing': 'Chegada não detetada',
  'editResults.publish': 'Publicar',
  'editResults.checkTimes':
    'Há tempos que não é possível ler. Estão assinalados acima.',

  'editSail.title': 'Editar saída',
  'editSail.name': 'Título',
  'editSail.remove': 'Remover {name}',
  'editSail.wind': 'Vento',
  'editSail.wind.dial': 'Pega da rosa dos ventos',
  'editSail.wind.from': 'Vento de (°)',
  'editSail.wind.estimated':
    'O trajeto sugere cerca de {direction}. Arraste a seta se souber melhor.',
  'editSail.wind.measured':
    'Os instrumentos indicam {direction}. Arraste a seta se estavam errados.',
  'editSail.wind.unknown':
    'O trajeto não permite saber. Arraste a seta para de onde vinha o vento.',
  'editSail.wind.entered': 'O seu vento é usado em toda a saída.',
  'editSail.wind.speed': 'Velocidade do vento ({unit})',
  'editSail.wind.clear': 'Limpar o vento',
  'editSail.track': 'Trajeto',
  'editSail.trim': 'Cortar as pontas',
  'editSail.trim.hint':
    'A gravação completa mantém-se, e mais ninguém vê o resto.',
  'editSail.trim.cutsStart': 'A largada das {time} fica de fora.',
  'editSail.trim.keepStart': 'Manter',
  'editSail.trimmed': 'Cortado',
  'editSail.motoring': 'A motor ou a reboque',
  'editSail.motoring.add': 'Marcar motor ou reboque',
  'editSail.motoring.hint':
    'Não conta para pernas, vento, médias nem velocidade máxima.',
  'editSail.starts': 'Largadas',
  'editSail.start.add': 'Adicionar largada',
  'editSail.start.hint': 'Defina a linha e o sinal para ver como largou.',

  'editRaces.title': 'Regatas',
  'editRaces.row': 'Corrigir as regatas',
  'editRaces.hint':
    'Mova um sinal, uma baliza ou uma chegada, ou adicione uma regata.',
  'editRaces.needsWind':
    'As regatas leem-se em relação ao vento. Indique primeiro de onde vinha.',
  'editRaces.setWind': 'Indicar o vento',
  'editRaces.none': 'Não foi encontrada nenhuma regata nesta saída.',
  'editRaces.add': 'Adicionar regata',
  'editRaces.moment': 'Momento a mover',
  'editRaces.addMark': 'Adicionar baliza',
  'editRaces.removeMark': 'Remover a baliza',
  'editRaces.findMarks': 'Procurar as balizas',
  'editRaces.noMarks': 'O trajeto não mostra um percurso a partir deste sinal.',
  'editRaces.notARace': 'Não é regata',
  'editRaces.dropped': 'Não é regata ({time})',
  'editRaces.droppedText':
    'O período entre {from} e {to} não conta como regata.',
  'editRaces.undo': 'Desfazer alterações',
  'editStart.title': 'Linha e sinal',
  'editStart.end': 'Extremo da linha',
  'editStart.pin': 'Boia',
  'editStart.boat': 'Comissão',
  'editStart.hint.pin':
    'Defina o sinal. Se souber a linha, toque na carta onde estava a boia.',
  'editStart.hint.boat': 'Toque na carta onde estava o barco da comissão.',
  'editStart.gun': 'Sinal',
  'editStart.taken':
    'Já há uma largada aqui. Mova o sinal para a regata seguinte.',

  'error.image_not_saved':
    'A imagem não foi guardada. Verifique se o Sailtrack pode adicionar fotos e se o telemóvel tem espaço.',
  'error.unknown': 'Algo correu mal. Tente de novo.',
  'error.unreachable':
    'Não é possível contactar o servidor. Verifique a ligação e tente de novo.',
  'error.unconfirmed':
    'A resposta não veio de um servidor Sailtrack. Se está num Wi-Fi público, inicie sessão nele primeiro.',
  'error.disk_full':
    'O armazenamento deste telemóvel está cheio. Liberte espaço e tente de novo.',
  'error.newer_data':
    'Este telemóvel tem dados de uma versão mais recente do Sailtrack. Atualize a aplicação para os abrir. Nada se perdeu.',
  'error.file_missing': 'O ficheiro já não está neste telemóvel.',
  'error.empty_track': 'Não há posições suficientes para criar uma saída.',
  'error.invalid_request':
    'O servidor não aceitou isto. Verifique o que introduziu.',
  'error.invalid_track': 'O servidor não aceitou este trajeto.',
  'error.invalid_reset_token':
    'Esta ligação expirou ou já foi usada. Peça uma nova.',
  'error.not_an_image':
    'Esse ficheiro não é uma foto que o Sailtrack consiga ler.',
  'error.unknown_photo': 'A foto não chegou ao servidor. Tente de novo.',
  'error.provider_not_set_up':
    'Este servidor não está configurado para essa forma de iniciar sessão.',
  'error.mail_not_set_up':
    'Este servidor não envia emails. Peça a quem o gere para repor a sua palavra-passe.',
  'error.unauthorized': 'Inicie sessão para fazer isto.',
  'error.account_deleted': 'Esta conta foi eliminada.',
  'error.bad_credentials': 'Email ou palavra-passe incorretos.',
  'error.bad_provider_token':
    'Não foi possível verificar o início de sessão. Tente de novo.',
  'error.provider_unreachable':
    'Não é possível contactar o serviço de início de sessão. Tente mais tarde.',
  'error.forbidden': 'Não tem permissão para fazer isto.',
  'error.not_found':
    'Isto não está disponível. Pode ter sido eliminado ou tornado privado.',
  'error.deleted': 'Isto foi eliminado.',
  'error.email_taken': 'Já existe uma conta com este email.',
  'error.limit_reached': 'Atingiu o limite. Remova um primeiro.',
  'error.no_room_to_hide':
    'Não é possível esconder este local, pois não cabe outra zona de privacidade. Remova uma nas Definições ou mantenha a saída privada.',
  'error.last_admin':
    'Um clube precisa de pelo menos um administrador. Adicione outro primeiro.',
  'error.registration_closed':
    'Esta regata terminou e as inscrições já não podem mudar.',
  'error.boat_not_accepted':
    'Um barco desta lista já não está aceite na prova.',
  'error.no_results': 'Publique os resultados para os tornar oficiais.',
  'error.comments_off': 'Os comentários desta publicação estão desativados.',
  'error.too_large': 'Isto é demasiado grande para o servidor.',
  'error.too_many_points': 'Este trajeto é demasiado longo para uma só saída.',
  'error.rate_limited':
    'Demasiadas tentativas. Aguarde uns minutos e tente de novo.',
  'error.busy': 'O servidor está ocupado. Tente de novo daqui a pouco.',
  'error.storage_full':
    'O armazenamento do servidor está cheio. Avise quem o gere.',

  'event.noCourse': 'O percurso ainda não foi definido.',
  'event.shortened': 'Encurtado na baliza {number}',
  'event.live': 'Regata em direto',
  'event.replay': 'Repetição',
  'event.results': 'Resultados',
  'event.link': 'Ver num navegador',
  'event.shareLink': 'Partilhar a ligação',
  'event.myBoats': 'A minha inscrição',
  'event.register': 'Inscrever',
  'event.registerAnother': 'Inscrever outro barco',
  'event.whichBoat': 'Que barco?',
  'event.noBoats':
    'Adicione primeiro um barco no Perfil, ou peça ao armador um lugar na tripulação.',
  'event.noBoatLeft': 'Todos os seus barcos já estão inscritos.',
  'event.openProfile': 'Abrir Perfil',
  'event.withdraw': 'Retirar',
  'event.withdraw.title': 'Anular a inscrição de {boat}?',
  'event.withdraw.message':
    'Pode voltar a inscrevê-lo, e o clube terá de o aceitar de novo.',
  'event.removeTrack': 'Remover o meu trajeto',
  'event.removeTrack.title': 'Remover o seu trajeto da repetição?',
  'event.removeTrack.message':
    'Ninguém verá por onde {boat} navegou. O lugar na classificação e a saída que guardou mantêm-se. Não é possível anular.',
  'event.removeTrack.confirm': 'Remover',
  'event.removeTrack.done': 'O seu trajeto já não está na repetição.',
  'event.officer': 'Comissão de regata',
  'event.control': 'Gestão da regata',
  'event.registrations': 'Inscrições',
  'event.edit': 'Editar prova',
  'event.publish': 'Publicar resultados',
  'event.correct': 'Corrigir resultados',
  'event.cancel': 'Cancelar prova',
  'event.cancel.title': 'Cancelar esta prova?',
  'event.cancel.message': 'Sai do calendário, com todas as inscrições.',
  'event.cancel.keep': 'Manter',

  'export.section': 'Os seus dados',
  'export.title': 'Exportar dados',
  'export.about':
    'Um ficheiro zip com um GPX de cada saída, as suas fotos e tudo o resto da sua conta, em JSON. Inclui as saídas por enviar.',
  'export.aboutGuest':
    'Um ficheiro zip com um GPX de cada saída neste telemóvel, e a respetiva análise e as suas definições em JSON.',
  'export.whole':
    'Os trajetos vão completos, sem o corte da zona de privacidade. Tenha cuidado com quem recebe o ficheiro.',
  'export.start': 'Exportar',
  'export.preparing': 'A preparar…',
  'export.progress': 'Feito: {done, number} de {count, number}',
  'export.packing': 'A criar o zip…',
  'export.ready': 'A exportação está pronta.',
  'export.missing':
    'Não foi possível encontrar {count, plural, one {# saída ou foto} other {# saídas ou fotos}}. O zip indica o que falta em missing.txt.',
  'export.share': 'Guardar ou partilhar',

  'feed.title': 'Feed',
  'feed.compose': 'Nova publicação',
  'feed.search': 'Procurar velejadores',
  'feed.empty': 'Siga velejadores para ver as saídas deles',
  'feed.quiet': 'Os velejadores que segue ainda não publicaram',
  'feed.suggestions': 'Velejadores que talvez conheça',
  'feed.together':
    '{count, plural, one {# velejador} other {# velejadores}} nas mesmas águas',
  'feed.compare': 'Comparar',
  'feed.requests.one': '{name} pede para seguir o seu perfil.',
  'feed.requests.several': '{name} e outros pedem para seguir o seu perfil.',
  'feed.requests.open': 'Responder',

  'gains.noPositions': '{name} não tem posições e fica de fora.',
  'gains.otherTime':
    '{name} não navegou ao mesmo tempo que os outros e fica de fora.',
  'gains.otherWater': '{name} navegou noutras águas e fica de fora.',
  'gains.neverTogether':
    'Estes barcos estiveram nas mesmas águas, mas não ao mesmo tempo, pelo que não há nada a comparar.',
  'gains.neverNear':
    'Estes barcos não navegaram nas mesmas águas, pelo que não há nada a comparar.',
  'gains.clockOut':
    'O relógio de {name} parece estar {hours} h {ahead, select, true {adiantado} other {atrasado}} face aos outros, pelo que as suas horas foram acertadas.',
  'gains.noWind':
    'Sem uma bolina que revele o vento, estes trajetos não mostram regatas nem velocidades a comparar.',
  'gains.twoWinds':
    'Há dois ventos possíveis para estes trajetos, pelo que ainda nada é comparado.',
  'gains.noRace':
    'Não foi encontrada nenhuma regata que estes barcos tenham feito juntos.',
  'gains.gained': '{name} ganhou {seconds} s {where}: {parts}.',
  'gains.gainedBut':
    '{name} ganhou {seconds} s {where}: {parts}, mas perdeu {against}.',
  'gains.gainedOnFleet':
    '{name} {won, select, true {ganhou {seconds} s ao} other {perdeu {seconds} s para o}} meio da frota {where}: {parts}.',
  'gains.gainedOnFleetBut':
    '{name} {won, select, true {ganhou {seconds} s ao} other {perdeu {seconds} s para o}} meio da frota {where}: {parts}, mas {won, select, true {perdeu} other {ganhou}} {against}.',
  'gains.level': 'Não houve diferença {where}.',
  'gains.unfinished':
    'O trajeto de {name} deixa o percurso após a baliza {mark}, pelo que a comparação acaba aí.',
  'gains.lastLegInDoubt':
    'Estes trajetos não mostram a chegada, pelo que a última perna pode ser o regresso a terra e não é contada.',
  'gains.on.beat':
    '{number, plural, =0 {na bolina} =1 {na primeira bolina} =2 {na segunda bolina} =3 {na terceira bolina} other {na #.ª bolina}}',
  'gains.on.reach':
    '{number, plural, =0 {no largo} =1 {no primeiro largo} =2 {no segundo largo} =3 {no terceiro largo} other {no #.º largo}}',
  'gains.on.run':
    '{number, plural, =0 {na popa} =1 {na primeira popa} =2 {na segunda popa} =3 {na terceira popa} other {na #.ª popa}}',
  'gains.on.race': 'no total da regata',
  'gains.by.speed': '{seconds} s em velocidade',
  'gains.by.manoeuvres':
    '{seconds} s em {kind, select, beat {viragens} run {cambadelas} other {manobras}}',
  'gains.by.route':
    '{seconds} s por fazer {won, select, true {menos} other {mais}} distância',
  'gains.by.wholeRoute': '{seconds} s na rota escolhida',
  'gains.by.unknown': 'posições insuficientes para dizer como',
  'gains.by.start': '{seconds} s na largada',
  'gains.by.overstanding':
    '{seconds} s {won, select, true {na layline} other {por passar a layline}}',
  'gains.by.angle':
    '{seconds} s por {higher, select, true {orçar} other {arribar}} mais',
  'gains.by.side':
    '{seconds} s por {side, select, left {ir pela esquerda} right {ir pela direita} other {ficar mais ao centro}}',
  'gains.by.runSide':
    '{seconds} s por ir pela {side, select, left {esquerda} other {direita}} (olhando para barlavento)',
  'gains.lineUp':
    'Lado a lado {pointOfSail, select, upwind {à bolina} reach {ao largo} other {à popa}} durante {durationS}: {parts}.',
  'gains.lineUp.faster': '{name} andou mais {byKn}',
  'gains.lineUp.higher': '{name} orçou mais {degrees}°',
  'gains.lineUp.lower': '{name} arribou mais {degrees}°',
  'gains.lineUp.sameSpeed': 'sem diferença clara de velocidade',
  'gains.lineUp.sameHeight': 'sem diferença clara de ângulo',
  'gains.noLineUp':
    'Estes dois não navegaram lado a lado na mesma amura tempo suficiente para comparar a velocidade.',
  'gains.places': 'Lugar, entre {boats}, em cada baliza: {places}.',
  'gains.finishPlace': 'À chegada, pelo GPS: cerca do {place}.º lugar.',
  'gains.startFront':
    'Na primeira fila após a largada, com {sogKn} ao sinal contra {fleetKn} da frota.',
  'gains.startBehind':
    'Cerca de {seconds} s atrás da primeira fila após a largada, com {sogKn} ao sinal contra {fleetKn} da frota.',
  'gains.sidePaid':
    'A {side, select, left {esquerda} other {direita}}{kind, select, run { (olhando para barlavento)} other {}} compensou {where}, em cerca de {seconds} s.',
  'finding.distance':
    'Percurso de {distanceNm}, com uma velocidade máxima de {maxSogKn}.',
  'finding.average': 'Média de {sogKn} à vela.',
  'finding.tooShort': 'Este trajeto é demasiado curto para analisar.',
  'finding.sparse':
    'Com apenas uma posição {minutes, plural, one {por minuto} other {a cada # minutos}}, aproximadamente, podem escapar pernas curtas e as suas viragens, e a distância fica por baixo.',
  'finding.atRest':
    'O barco quase não se moveu, por isso não há nada para analisar.',
  'finding.motored':
    'Marcado como a motor ou a reboque, e fora de viragens, pernas e velocidade máxima: {durationS}.',
  'finding.allMotored':
    'Está tudo marcado como a motor ou a reboque, por isso não há viragens nem pernas.',
  'finding.noBeat':
    'Sem uma bolina de onde tirar o vento, este trajeto não mostra viragens, pernas nem VMG.',
  'finding.twoWinds':
    'Há dois ventos possíveis para este trajeto, por isso não se mostram viragens, pernas nem VMG.',
  'finding.noTacks': 'Sem viragens de bordo.',
  'finding.tacks':
    '{count, plural, one {# viragem} other {# viragens}} de bordo.',
  'finding.tacksCost':
    '{count, plural, one {# viragem} other {# viragens}} de bordo, com uma perda de {cheap, select, true {menos de} other {cerca de}} {lossM}{count, plural, =1 {} other { cada, em média}}.',
  'finding.tacksSomeCost':
    '{count, plural, one {# viragem} other {# viragens}} de bordo. As {measured} que foi possível medir custaram em média {cheap, select, true {menos de} other {cerca de}} {lossM} cada.',
  'finding.worstTack': 'A pior, às {turnAt}, custou {lossM}.',
  'finding.slowTack':
    'Uma que não foi possível medir, às {turnAt}, levou {recoveryS} a recuperar a velocidade.',
  'finding.quickTacks':
    '{count, plural, one {# viragem rápida, demasiado perto de outra para medir} other {# viragens rápidas, demasiado seguidas para medir}}.',
  'finding.fasterSide':
    'À bolina, as amuras a {side, select, port {bombordo} other {estibordo}} foram mais rápidas em {wins} de {pairs} pares de bordos seguidos, com {fastKn} de média contra {slowKn}. Uma corrente de través faria o mesmo.',
  'finding.unevenSides':
    'À bolina, a velocidade média é maior com amuras a {side, select, port {bombordo} other {estibordo}}, mas o vento ou a corrente podem explicá-lo.',
  'finding.evenSides':
    'À bolina, há pouca diferença de velocidade entre as amuras.',
  'finding.startLate':
    '{seconds} s de atraso na largada: a {distanceM} da linha ao sinal, a {sogKn}.',
  'finding.startOnTime':
    'Em cima da linha ao sinal, tanto quanto o GPS permite saber, a {sogKn}.',
  'finding.startOver': 'Cerca de {distanceM} fora da linha ao sinal.',
  'finding.startBehind': 'A {distanceM} da linha ao sinal.',
  'finding.race.late':
    'Largada com {seconds} s de atraso: ao sinal, faltavam {distanceM} para a linha.',
  'finding.race.wentBack':
    '{distanceM} para lá da linha ao sinal. Voltar atrás custou cerca de {seconds} s.',
  'finding.race.slowStart':
    'Largada lenta: {sogKn} ao sinal, contra {fullKn} já a andar. Cerca de {seconds} s.',
  'finding.race.behindFleet':
    'Cerca de {seconds} s atrás da primeira fila na largada.',
  'finding.race.wrongEnd':
    'A linha favorecia o lado da {end, select, pin {boia} other {comissão}}. Largar longe dele custou {gaveAwayM}, cerca de {seconds} s.',
  'finding.race.overstood':
    'Layline ultrapassada em {distanceM} na bolina {nth}: cerca de {seconds} s.',
  'finding.race.wrongSide':
    'Na bolina {nth} o barco estava à {side, select, left {esquerda} other {direita}} quando o seu vento rodou cerca de {degrees}° para a {side, select, left {direita} other {esquerda}}. Se rodou assim em todo o campo, um barco ao centro ganhou cerca de {seconds} s.',
  'finding.race.otherSidePaid':
    'A {side, select, left {esquerda} other {direita}} compensou {leg, select, beat {na bolina} run {na popa} other {no largo}} {nth}. Não ir por lá custou cerca de {seconds} s.',
  'finding.race.slowTacks':
    'Viragens lentas: {count} perderam em média {each} s cada. Baixar para {good} s pouparia cerca de {seconds} s.',
  'finding.race.slowGybes':
    'Cambadelas lentas: {count} perderam em média {each} s cada. Baixar para {good} s pouparia cerca de {seconds} s.',
  'finding.race.badTack':
    'Uma viragem lenta, às {turnAt}, custou cerca de {seconds} s mais do que o habitual.',
  'finding.race.badGybe':
    'Uma cambadela lenta, às {turnAt}, custou cerca de {seconds} s mais do que o habitual.',
  'finding.race.slowRounding':
    'Uma rondagem lenta da baliza {mark}, a cair para {minKn}, custou cerca de {seconds} s.',
  'finding.race.penalty':
    '{turns, plural, =1 {Uma volta de penalização} other {# voltas de penalização}} {leg, select, beat {na bolina} run {na popa} other {no largo}} {nth}: cerca de {seconds} s.',
  'finding.race.capsize':
    'O barco parece ter virado {leg, select, beat {na bolina} run {na popa} other {no largo}} {nth}, o que custou cerca de {seconds} s.',
  'finding.race.stop':
    'Uma paragem {leg, select, beat {na bolina} run {na popa} other {no largo}} {nth}, de {usualKn} para {minKn}, custou cerca de {seconds} s.',
  'finding.race.noCosts':
    'Este trajeto não mostra nenhum erro caro.{startSeen, select, true {} other { A largada não é avaliada: são precisos o sinal e a linha, ou a frota.}}',
  'finding.race.unjudged':
    'O trajeto não mostra a chegada. A última perna pode ser o regresso a terra, pelo que não é avaliada.',
  'finding.race.rightSide':
    'Na bolina {nth} o barco estava à {side, select, left {esquerda} other {direita}} quando o seu vento rodou cerca de {degrees}° para esse lado. Se rodou assim em todo o campo, ganhou cerca de {seconds} s a um barco ao centro.',
  'finding.race.sidePaid':
    'Pela {side, select, left {esquerda} other {direita}} {leg, select, beat {na bolina} run {na popa} other {no largo}} {nth}, o lado que compensou em cerca de {seconds} s.',
  'finding.race.goodStart':
    'Boa largada: na linha até {seconds} s após o sinal, a {sogKn}.',
  'finding.race.frontRow': 'Boa largada, na primeira fila.',
  'finding.race.goodTacks':
    'Boas viragens, a perder {cheap, select, true {menos de} other {cerca de}} {seconds} s em cada.',
  'finding.race.goodGybes':
    'Boas cambadelas, a perder {cheap, select, true {menos de} other {cerca de}} {seconds} s em cada.',
  'finding.race.goodRoundings':
    'Rondagens limpas: o barco manteve a velocidade em todas as balizas.',
  'finding.race.goodLaylines': 'Boas laylines: nenhuma foi ultrapassada.',
  'finding.race.fastestLeg':
    'A perna mais rápida: {leg, select, beat {bolina} run {popa} other {largo}} {nth}, a uma média de {sogKn}.',
  'finding.race.places':
    'Entre {boats} barcos com trajeto, {first}.º na primeira baliza e {last}.º na chegada.',
  'finding.practise.start':
    'Tempo e distância: escolher uma boia e chegar a ela a toda a velocidade no fim de uma contagem.',
  'finding.practise.lineBias':
    'Ler a linha: aproar ao vento sobre ela e ver para que extremo a proa mais aponta.',
  'finding.practise.layline':
    'Laylines: chegar a elas tarde, perto da baliza, onde são fáceis de avaliar.',
  'finding.practise.side':
    'Escolher o lado: seguir o vento antes da largada e, na dúvida, ficar perto do centro.',
  'finding.practise.tacks':
    'Viragens: dez seguidas, recuperando toda a velocidade antes da seguinte.',
  'finding.practise.gybes':
    'Cambadelas: dez seguidas, sempre com as velas cheias.',
  'finding.practise.rounding':
    'Rondagens: preparar cedo, entrar largo e sair junto à baliza.',
  'finding.practise.penalty':
    'Evitar infrações: antecipar cruzamentos e balizas, e treinar voltas rápidas.',
  'finding.practise.capsize':
    'Manter o barco direito nas rajadas e manobras, e endireitá-lo depressa.',
  'finding.practise.stop':
    'Voltar a arrancar: arribar, folgar as velas e ganhar velocidade antes de orçar.',
  'finding.practise.speed': 'Velocidade ao lado de outro barco.',
  'finding.race.stayedOver':
    'Cerca de {distanceM} para lá da linha ao sinal, e o trajeto não mostra regresso.',
  'finding.wind.entered': 'Vento de {fromDeg}, tal como introduzido.',
  'finding.wind.instruments':
    'Vento de {fromDeg} em média, segundo os instrumentos.',
  'finding.wind.fleet':
    'Vento de cerca de {fromDeg}, estimado pelos trajetos da frota.',
  'finding.wind.track': 'Vento de cerca de {fromDeg}, estimado pelo trajeto.',
  'finding.windTrend':
    'Rodou cerca de {degrees}° para a {direction, select, left {esquerda} other {direita}}, de {firstDeg} para {lastDeg}, {oscillated, select, true {oscilando pelo caminho} other {sem oscilação clara}}.',
  'finding.windWandered':
    'Variou entre cerca de {leftDeg} e {rightDeg}{oscillated, select, true {, oscilando pelo caminho} other {}}.',
  'finding.windHeld':
    '{oscillated, select, true {Oscilou, sem tendência clara.} other {Não mostrou tendência nem oscilação claras.}}',
  'finding.windShifted':
    'Rodou cerca de {degrees}° para a {direction, select, left {esquerda} other {direita}} pelas {shiftAt} e ficou assim no resto dessa bolina.',
  'finding.windVariable': 'Foi muito variável, por isso um só valor diz pouco.',
  'finding.shift':
    'O salto isolado mais forte foi às {shiftAt}: cerca de {degrees}° para a {direction, select, left {esquerda} other {direita}}, {effect, select, lift {a favor} other {contra}}.',
  'finding.breezeEntered': 'Intensidade de {meanWindKn}, tal como introduzida.',
  'finding.breezeMeasured':
    'Intensidade média de {meanWindKn}, segundo os instrumentos.',
  'finding.breezeTrend':
    '{built, select, true {Subiu} other {Caiu}} de cerca de {firstWindKn} para {lastWindKn}.',
  'finding.current':
    'Uma corrente de cerca de {setKn} corria para {towardsDeg}, segundo o odómetro e a agulha.',
  'finding.gybes': '{count, plural, one {# cambadela} other {# cambadelas}}.',
  'finding.gybesCost':
    '{count, plural, one {# cambadela} other {# cambadelas}}, com uma perda de {cheap, select, true {menos de} other {cerca de}} {lossM}{count, plural, =1 {} other { cada, em média}}.',
  'finding.gybesSomeCost':
    '{count, plural, one {# cambadela} other {# cambadelas}}. As {measured} que foi possível medir custaram em média {cheap, select, true {menos de} other {cerca de}} {lossM} cada.',
  'finding.tackingAngle':
    'À bolina, {degrees}° entre as amuras em média, a ganhar barlavento a {vmgKn}.',

  'format.knots': 'nós',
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

  'forms.required': 'Preencha este campo.',
  'forms.tooShort':
    'Use pelo menos {min, plural, one {# carácter} other {# caracteres}}.',
  'forms.tooLong':
    'Use no máximo {max, plural, one {# carácter} other {# caracteres}}.',
  'forms.notEmail': 'Introduza um endereço de email válido.',
  'forms.notNumber': 'Introduza um número.',
  'forms.tooSmall': 'Introduza {min, number} ou mais.',
  'forms.tooLarge': 'Introduza {max, number} ou menos.',
  'forms.discard.title': 'Descartar as alterações?',
  'forms.discard.confirm': 'Descartar',
  'forms.discard.cancel': 'Continuar a editar',

  'gps.recordingTitle': 'A gravar a sua saída',
  'gps.recordingText': 'A gravação continua com o ecrã bloqueado.',
  'gps.watchingTitle': 'A mostrar a sua posição',
  'gps.watchingText': 'Nada está a ser gravado.',

  'hud.cog': 'COG',
  'hud.sog': 'SOG',
  'hud.trip': 'Distância',

  'live.chart': 'A frota',
  'live.reconnecting': 'A ligação caiu. A restabelecer…',
  'live.none.scheduled':
    'A regata ainda não está em direto. Os barcos aparecerão aqui automaticamente.',
  'live.none.live':
    'Ainda não entrou nenhum barco. Aparecerão aqui automaticamente.',
  'live.none.finished': 'Nenhum barco foi seguido nesta regata.',
  'live.toGun': 'Largada em {time}',
  'live.silentBoat': '{sailNumber}, sem sinal',

  'company.compare': 'Comparar',
  'company.comparing':
    'A comparar {count, plural, one {# barco} other {# barcos}}',
  'company.myBoat': 'O meu barco',
  'company.one': '{first} também navegou aqui',
  'company.two': '{first} e {second} também navegaram aqui',
  'company.more':
    '{first}, {second} e mais {count, plural, one {#} other {#}} também navegaram aqui',

  'compare.none': 'Não há trajetos para comparar.',
  'compare.alone': 'Não há outro barco para comparar.',
  'compare.loading': 'A abrir os trajetos',
  'compare.unreached':
    '{count, plural, one {Não foi possível abrir # trajeto, que fica de fora.} other {Não foi possível abrir # trajetos, que ficam de fora.}}',
  'compare.withdrawn':
    '{count, plural, one {# trajeto já não está disponível.} other {# trajetos já não estão disponíveis.}}',
  'compare.boat': 'Barco',
  'compare.rival': 'Comparado com',
  'compare.versus': 'vs',
  'compare.placed': '{place}.º de {count}, pelo GPS',
  'compare.middle': 'Meio da frota',
  'compare.raceTime': 'Em regata',
  'compare.toGun': 'Até ao sinal',
  'compare.ahead': 'Avanço',
  'compare.behind': 'Atraso',
  'compare.gap': 'Diferença',
  'compare.rate': 'Velocidade da repetição: {rate}×',
  'compare.inSeconds': 'segundos ganhos',
  'compare.fleet': 'Frota',
  'compare.speed': 'Velocidade',
  'compare.route': 'Rota',
  'compare.manoeuvres': 'Manobras',
  'compare.total': 'Total',
  'compare.legs': 'Perna a perna',
  'compare.inFleet': 'Na frota de {count}',
  'compare.sideBySide': 'Lado a lado',
  'compare.pickRival':
    'Compare com um só barco para ver quem andou mais e quem orçou mais.',
  'compare.order': 'Na água',
  'compare.boats': 'Barcos',
  'compare.followHint': 'Toque num barco para o seguir',
  'compare.showBoats': 'Mostrar os {count}',
  'compare.offCourse': 'Saiu do percurso',
  'compare.method':
    'A rota inclui a largada. O sinal, as balizas e o custo de uma manobra são lidos de todos os barcos juntos, por isso podem diferir da análise de um só barco.',

  'otherBoats.title': 'Comparar barcos',
  'otherBoats.hint': 'Trajetos de outros, a partir de ficheiros',
  'otherBoats.empty':
    'Escolha de uma só vez um ficheiro por barco, para ver quem ganhou onde. Os barcos dos outros ficam neste aparelho, fora da sua época e do seu feed.',
  'otherBoats.pick': 'Escolher ficheiros',
  'otherBoats.count': '{count, plural, one {# barco} other {# barcos}}',
  'otherBoats.withMine': 'Com a sua saída',
  'otherBoats.edit': 'Dar nome ou eliminar barcos',
  'otherBoats.name': 'Barco {number}',
  'otherBoats.menu': 'Mais opções: {name}',
  'otherBoats.claim': 'Este barco é o meu',
  'otherBoats.claimed': 'Está agora entre as suas saídas.',
  'otherBoats.deleteAll': 'Eliminar estes barcos',
  'otherBoats.delete.title':
    '{count, plural, one {Eliminar este barco?} other {Eliminar estes # barcos?}}',
  'otherBoats.delete.message':
    'Os trajetos são apagados deste aparelho. As suas saídas ficam.',

  'location.unasked':
    'O Sailtrack precisa da sua localização para seguir o barco.',
  'location.refused':
    'O Sailtrack não tem acesso à sua localização e não pode seguir o barco. Permita-o nas Definições.',
  'location.refusedInBrowser':
    'Este navegador bloqueia a sua localização e o Sailtrack não pode seguir o barco. Permita-a nas definições do site.',
  'location.approximate':
    'A localização aproximada não chega para mostrar uma viragem. Ative a Localização exata nas Definições.',
  'location.switchedOff':
    'A localização está desligada neste telemóvel e o Sailtrack não pode seguir o barco. Ligue-a nas Definições.',
  'location.failed': 'O GPS não arrancou.',
  'location.allow': 'Permitir localização',
  'location.openSettings': 'Abrir Definições',

  'map.name': 'Carta',
  'map.unavailableOffline': 'Carta indisponível sem rede',
  'map.unavailable': 'Carta indisponível: o servidor não responde',
  'map.scale': 'Escala: {length}',

  'navigation.sail': 'Velejar',
  'navigation.chart': 'Carta',
  'navigation.feed': 'Feed',
  'navigation.clubs': 'Clubes',
  'navigation.profile': 'Perfil',
  'navigation.crashed':
    'Não foi possível mostrar este ecrã. As suas saídas estão a salvo.',
  'navigation.openElsewhere':
    'O Sailtrack está aberto noutro separador deste navegador.',
  'navigation.useHere': 'Usar aqui',

  'notForNavigation.title': 'Não usar para navegação',
  'notForNavigation.body':
    'O Sailtrack não substitui as cartas oficiais nem os equipamentos de navegação. A carta pode estar errada ou desatualizada, e um telemóvel pode perder a posição ou ficar sem bateria. O skipper continua responsável pelo barco e pela tripulação.',

  'photoField.photo': 'Foto',
  'photoField.add': 'Adicionar foto',
  'photoField.change': 'Mudar foto',
  'photoField.remove': 'Remover foto',

  'photos.covered': 'Toque para mostrar a foto',
  'photos.missing': 'Não foi possível carregar a foto',

  'photoViewer.title': 'Foto',
  'photoViewer.previous': 'Foto anterior',
  'photoViewer.next': 'Foto seguinte',

  'pickStretch.hint': 'Arraste cada ponta ao longo do gráfico de velocidade.',
  'pickStretch.from': 'De',
  'pickStretch.to': 'Até',

  'posts.type.photo': 'Foto',
  'posts.type.training': 'Treino',
  'posts.type.race': 'Regata',
  'posts.justNow': 'agora mesmo',
  'posts.minutesAgo': 'há {minutes} min',
  'posts.hoursAgo': 'há {hours} h',
  'posts.daysAgo': '{days, plural, one {há # dia} other {há # dias}}',
  'posts.menu': 'Mais opções desta publicação',
  'posts.menuTitle': 'Publicação de {name}',
  'posts.photo': 'Foto {number} de {count}',
  'posts.more': 'Ler mais',
  'posts.audience.private': 'Só para si',
  'posts.audience.followers': 'Seguidores',
  'posts.delete.title': 'Eliminar esta publicação?',
  'posts.delete.keepsSail': 'A saída mantém-se.',
  'posts.cheer': 'Aplaudir',
  'posts.cheered': 'Aplaudido',
  'posts.cheers': '{count, plural, one {# aplauso} other {# aplausos}}',
  'posts.comments':
    '{count, plural, =0 {Comentar} one {# comentário} other {# comentários}}',
  'posts.comments.turnOff': 'Desativar comentários',
  'posts.comments.turnOn': 'Ativar comentários',
  'comments.title': 'Comentários',
  'comments.empty': 'Ainda não há comentários.',
  'comments.empty.sail':
    'Ainda não há comentários. Para falar de um momento, abra a saída e comente a partir daí.',
  'comments.earlier': 'Mostrar comentários anteriores',
  'comments.write': 'Escreva um comentário',
  'comments.send': 'Enviar',
  'comments.all': 'Ver todos',
  'comments.pin': 'Comentar o momento {time}',
  'comments.pinnedTo': 'No momento {time}',
  'comments.unpin': 'Retirar o momento',
  'comments.show': 'Ver {time} no trajeto',
  'comments.menu': 'Comentário de {name}',
  'comments.delete': 'Eliminar este comentário?',
  'cheerers.title': 'Aplausos',
  'cheerers.empty': 'Ainda não há aplausos.',
  'inbox.title': 'Notificações',
  'inbox.bell':
    '{count, plural, =0 {Notificações} other {Notificações, # por ler}}',
  'inbox.new': 'Novas',
  'inbox.earlier': 'Anteriores',
  'inbox.decline': 'Recusar',
  'inbox.empty': 'Aplausos, comentários e novos seguidores aparecem aqui.',
  'inbox.settings': 'Escolher notificações',
  'inbox.settings.hint': 'O que desativar não chega à lista nem ao telemóvel.',
  'inbox.kind.cheer': 'Aplausos',
  'inbox.kind.comment': 'Comentários',
  'inbox.kind.follow': 'Novos seguidores',
  'inbox.kind.request': 'Pedidos para seguir',
  'inbox.kind.crew': 'Entrada numa tripulação',
  'inbox.kind.entry': 'Inscrições aceites ou recusadas',
  'inbox.kind.results': 'Resultados publicados',
  'inbox.kind.nearby': 'Quem navegou na mesma água',

  'privacy.section': 'Privacidade',
  'privacy.zone': 'Zona de privacidade',
  'privacy.zones': 'Zonas de privacidade',
  'privacy.count': '{count, plural, =0 {Nenhuma} one {# zona} other {# zonas}}',
  'privacy.home': 'Porto base',
  'privacy.add': 'Acrescentar uma zona',
  'privacy.name': 'Nome',
  'privacy.about':
    'Tenha uma zona onde quer que o barco fique, até {max}. Mais ninguém vê esta lista.',
  'privacy.full': 'Já tem as {max} zonas. Remova uma para acrescentar outra.',
  'privacy.zoomIn': 'Toque perto do seu porto para o ampliar.',
  'privacy.unplaced': 'Coloque primeiro a zona na carta.',
  'privacy.unseen':
    'Confirme na carta que o círculo cobre a sua amarração e guarde de novo.',
  'privacy.zone.hint': 'Escondem onde fica o barco em tudo o que partilha',
  'privacy.zone.none': 'Nenhuma',
  'privacy.approval': 'Aprovar novos seguidores',
  'privacy.approval.hint':
    'Os velejadores têm de pedir para seguir o seu perfil.',
  'privacy.matching': 'Encontrar outros barcos nas minhas águas',
  'privacy.matching.hint':
    'Quem também ativar isto vê as suas saídas públicas feitas no mesmo local e à mesma hora, e vice-versa.',
  'privacy.chart': 'Carta da zona de privacidade',
  'privacy.centre': 'Centro da zona',
  'privacy.pick':
    'Toque na carta, no seu lugar de amarração, para colocar a zona.',
  'privacy.fromSail': 'Centrar no início da última saída',
  'privacy.fromGps': 'Centrar onde estou agora',
  'privacy.radius': 'Raio',
  'privacy.smaller': 'Zona menor',
  'privacy.larger': 'Zona maior',
  'privacy.preview':
    'Toque para mover a zona. Mais ninguém vê as partes a pontilhado.',
  'privacy.explanation':
    'Mais ninguém vê os seus trajetos dentro da zona, em saídas antigas ou novas. O corte fica um pouco fora do círculo e descentrado, para que as pontas soltas não apontem para a sua amarração.',
  'privacy.moved.title': 'E o local anterior?',
  'privacy.moved.keep': 'Mantê-lo oculto',
  'privacy.moved.keep.hint': 'Passa a ser uma zona à parte.',
  'privacy.moved.show': 'Deixar de o ocultar',
  'privacy.moved.name': '{name} (anterior)',
  'privacy.remove': 'Remover a zona',
  'privacy.remove.title': 'Remover a zona «{name}»?',
  'privacy.remove.message':
    'Todas as saídas que partilhou mostrarão exatamente por onde passaram aí.',
  'privacy.remove.confirm': 'Remover',

  'privacyStatus.title': 'O que os outros veem',
  'privacyStatus.empty':
    'Nada está pendente. O servidor tem todas as suas alterações de privacidade.',
  'privacyStatus.waiting': 'Ainda não em vigor',
  'privacyStatus.change.block': 'Bloquear',
  'privacyStatus.change.unblock': 'Desbloquear',
  'privacyStatus.change.approve': 'Aprovar um seguidor',
  'privacyStatus.change.remove': 'Remover um seguidor',
  'privacyStatus.change.approval': 'Alterar a aprovação de novos seguidores',
  'privacyStatus.change.matching': 'Alterar se encontra outros barcos',
  'privacyStatus.change.zone': 'Definir uma zona de privacidade',
  'privacyStatus.change.zoneDeletion': 'Remover uma zona de privacidade',
  'privacyStatus.change.visibility': 'Alterar quem vê uma saída',
  'privacyStatus.change.trim': 'Cortar uma saída',
  'privacyStatus.change.sailDeletion': 'Eliminar uma saída',
  'privacyStatus.change.postVisibility': 'Alterar quem vê uma publicação',
  'privacyStatus.change.postDeletion': 'Eliminar uma publicação',
  'privacyStatus.held': 'Oculto desde um restauro',
  'privacyStatus.held.body':
    'O servidor voltou ao estado de {backedUpAt}. O que ocultou, eliminou ou bloqueou depois disso pode ter voltado. Reveja o seguinte e volte a mostrar a sua conta.',
  'privacyStatus.raceTracks': 'Trajetos em regatas',
  'privacyStatus.settings': 'Zonas de privacidade e bloqueios',
  'privacyStatus.release': 'Voltar a mostrar a minha conta',
  'privacyStatus.release.blocked':
    'As alterações abaixo têm de chegar primeiro ao servidor.',
  'privacyStatus.release.title': 'Já reviu tudo?',
  'privacyStatus.release.message':
    'Os outros verão as suas saídas, publicações e trajetos em regatas tal como estão definidos agora.',
  'privacyStatus.release.confirm': 'Mostrar',

  'profile.edit': 'Editar perfil',
  'profile.name': 'Nome',
  'profile.name.hint': 'Os outros velejadores veem o seu nome e a sua foto.',
  'profile.noBoats': 'Adicione o seu barco para ter tripulação e checklist.',
  'profile.noPosts': 'Partilhe uma foto, um treino ou uma regata.',
  'profile.post': 'Escrever publicação',

  'push.channel': 'Lembretes e novidades',
  'push.eventSoon': 'A largada é às {time}.',
  'push.accepted': 'A inscrição de {boat} foi aceite.',
  'push.follower': '{name} começou a seguir o seu perfil',
  'push.declined': 'A inscrição de {boat} foi recusada.',
  'push.results': 'Os resultados foram publicados.',
  'push.cheer':
    '{others, plural, =0 {{name} aplaudiu a sua publicação} one {{name} e mais # pessoa aplaudiram a sua publicação} other {{name} e mais # pessoas aplaudiram a sua publicação}}',
  'push.comment': '{name} comentou',
  'push.request': '{name} pede para seguir o seu perfil',
  'push.crew': '{name} juntou o seu perfil a uma tripulação',
  'push.nearby': '{name} também navegou aqui',

  'race.status.scheduled': 'Agendada',
  'race.status.live': 'Em direto',
  'race.status.finished': 'Terminada',
  'race.status.official': 'Oficial',
  'race.registration.pending': 'A aguardar aceitação',
  'race.registration.accepted': 'Aceite',
  'race.registration.withdrawn': 'Anulada',
  'race.code.DNF': 'Não chegou',
  'race.code.DNS': 'Não largou',
  'race.code.OCS': 'Fora da linha na largada',
  'race.event': 'Prova',
  'race.noEvent': 'Sem prova',
  'race.course': 'Percurso',
  'race.start': 'Largada',
  'race.finish': 'Chegada',
  'race.onTheWater': 'Classificação em tempo real, sem abono',
  'race.official': 'Resultados oficiais',
  'race.noSignal': 'Sem sinal',
  'race.positionPrivate': 'Posição privada',
  'race.retired': 'Retirou-se',
  'race.finished': 'Chegou',
  'race.toMark': 'Para a baliza {number}',
  'race.toFinish': 'Para a chegada',
  'race.unnumbered': 'Sem número de vela',
  'race.formerEntry': 'Ex-concorrente',
  'race.banner.sending': 'A enviar a sua posição para {event}',
  'race.banner.connecting':
    'A ligar a {event}. As posições são enviadas quando houver rede.',
  'race.banner.boatInUse':
    'Outro telemóvel está a enviar por este barco. Este assume se o outro deixar de enviar.',
  'race.banner.privacyPending':
    'Nada é enviado para {event} até a sua alteração de privacidade chegar ao servidor.',
  'race.banner.heldBack':
    'Pode estar perto de um local de amarração, por isso {event} só recebe a sua posição quando seguir viagem.',
  'race.banner.paused':
    'Nada é enviado para {event} enquanto a gravação estiver em pausa.',
  'race.berth.hidden':
    'Uma nova zona de privacidade oculta o local onde o barco esteve parado.',
  'race.berth.show': 'Mostrar',
  'race.berth.title': 'Mostrar este local?',
  'race.berth.message':
    'A zona é removida. Qualquer pessoa com sessão iniciada verá este local exato, em direto e na repetição.',
  'race.leave': 'Sair da regata',
  'race.retire': 'Retirar-se',
  'race.retire.hint':
    'O barco passa para o fim da classificação. A gravação continua.',
  'race.stopSending': 'Só parar de enviar',
  'race.stopSending.hint':
    'Outro telemóvel a bordo pode assumir. A gravação continua.',
  'race.retire.untold':
    'O envio parou, mas não foi possível contactar o servidor. Avise a comissão de regata de que se retirou.',
  'race.join': 'Entrar como barco',
  'race.join.which': 'Em que barco está?',
  'race.join.title': 'Enviar a sua posição?',
  'race.join.message':
    'Isto inicia a gravação e envia a sua posição a cada 5 segundos. Qualquer pessoa com sessão iniciada verá o barco, em direto e na repetição, seja qual for a visibilidade da saída.',
  'race.join.messageInZone':
    'Isto inicia a gravação e envia a sua posição a cada 5 segundos. Qualquer pessoa com sessão iniciada verá o barco, em direto e na repetição, seja qual for a visibilidade da saída.\n\nParte do percurso fica na sua zona de privacidade. Aí o barco aparece como «posição privada», mas os outros veem quando ronda uma baliza ou chega.',
  'race.join.confirm': 'Entrar',
  'race.join.noLocation':
    'O Sailtrack precisa da sua localização exata para entrar numa regata. Permita-a no separador Velejar.',
  'race.join.unsaved':
    'Guarde ou descarte primeiro a última gravação, no separador Velejar.',
  'race.behind': '{distance} atrás',

  'record.record': 'Gravar',
  'record.promise': 'Funciona com o ecrã bloqueado e sem rede.',
  'record.promiseInBrowser': 'No navegador, mantenha este separador à frente.',
  'record.why.title': 'O Sailtrack precisa da sua localização',
  'record.why.message':
    'Desenha o seu trajeto a partir do GPS, desde Gravar até Parar, mesmo com o ecrã bloqueado. Uma saída fica privada, a menos que a partilhe.',
  'record.why.confirm': 'Continuar',
  'record.pause': 'Pausa',
  'record.resume': 'Retomar',
  'record.stop': 'Parar',
  'record.time': 'Tempo',
  'record.distance': 'Distância',
  'record.sog': 'Velocidade (SOG)',
  'record.cog': 'Rumo (COG)',
  'record.trackSoFar': 'O seu trajeto até agora',
  'record.waitingForGps': 'À espera do GPS. Precisa de céu aberto.',
  'record.interrupted':
    'O telemóvel fechou o Sailtrack durante a gravação. O trajeto até aí está a salvo: retome-o, ou pare e guarde.',
  'record.keptForAccount':
    'Esta gravação fica no telemóvel. Para a guardar, inicie sessão na conta que a começou.',
  'record.gps.searching': 'Sem sinal GPS',
  'record.gps.poor': 'GPS fraco para gravar',
  'record.gps.accuracy': 'GPS ±{accuracy}',
  'record.mySails': 'As minhas saídas',
  'record.empty':
    'Ainda não há saídas. Grave uma, ou traga um trajeto de outro aparelho.',
  'record.trySample': 'Ver uma saída de exemplo',
  'record.sample': 'Exemplo simulado',
  'record.import': 'Importar trajeto',
  'import.reading': 'A ler {name}: {share, number, percent}',
  'import.analysing': 'A analisar {name}',
  'import.failed': 'Não foi possível importar {name}',
  'import.added':
    '{count, plural, one {# saída importada.} other {# saídas importadas.}}',
  'import.addedAndTrimmed':
    '{count, plural, one {# saída importada.} other {# saídas importadas.}} Foi cortada uma viagem por estrada; pode repô-la em Editar.',
  'import.skipped':
    '{count, plural, one {# ficheiro ficou de fora} other {# ficheiros ficaram de fora}}',
  'import.clock.question': 'Quando começou esta saída, na hora local?',
  'import.clock.noZone.other':
    'O ficheiro não indica o fuso horário. As horas são locais.',
  'import.clock.noZone.written': 'As horas são UTC.',
  'import.clock.rollover.other':
    'Um GPS antigo pode estar atrasado 1024 semanas.',
  'import.clock.rollover.written': 'Tal como está no ficheiro.',
  'import.clock.unset': 'Este ficheiro não tem a data verdadeira',
  'import.clock.unset.why':
    'O relógio do aparelho não estava acertado. Indique quando começou a saída e o resto acerta-se.',
  'import.clock.unset.give': 'Indicar a data',
  'import.known':
    '{count, plural, one {Já tem esta saída.} other {Já tem estas # saídas.}}',
  'import.unreadable': 'Não foi possível abri-lo.',
  'import.mine.question': 'Qual é o seu barco?',
  'import.mine.none': 'Nenhum',
  'import.mine.hint':
    'Os barcos dos outros ficam neste aparelho, fora da sua época e do seu feed.',
  'setClock.title': 'Quando começou',
  'setClock.hint':
    'Indique a data e a hora a que o trajeto começa, na hora do local da saída. Todas as outras horas mudam com ela.',
  'setClock.time': 'Hora local',
  'setClock.time.hint': 'Como 14:05 ou, ao segundo, 14:05:30.',
  'setClock.rollover': 'Um GPS antigo pode estar atrasado 1024 semanas.',
  'setClock.rollover.add': 'Somá-las',
  'setClock.future': 'Essa hora ainda não chegou.',
  'setClock.section': 'Relógio',
  'setClock.row': 'Corrigir a data ou a hora',
  'setClock.begins': 'O trajeto começa a {time}',

  'recording.recording': 'A gravar',
  'recording.paused': 'Em pausa',
  'recording.stopped': 'Por guardar',
  'recording.strip':
    '{status}. Rumo {course}, velocidade {speed}, distância {distance}.',
  'recording.diskFull':
    'O armazenamento do telemóvel está cheio. O que foi gravado está a salvo, mas liberte espaço já ou o resto pode perder-se.',
  'recording.writeFailed':
    'O Sailtrack não consegue escrever no armazenamento do telemóvel. O que foi gravado está a salvo, mas o resto pode perder-se se a aplicação fechar.',

  'registrations.none': 'Ainda não se inscreveu nenhum barco.',
  'registrations.refresh': 'Verificar de novo',
  'registrations.accept': 'Aceitar {boat}',
  'registrations.decline': 'Recusar {boat}',
  'registrations.acceptAll':
    '{count, plural, one {Aceitar # barco em espera} other {Aceitar os # barcos em espera}}',

  'replay.chart': 'Carta da repetição',
  'replay.time': 'Hora',
  'replay.play': 'Reproduzir',
  'replay.pause': 'Pausa',
  'replay.rate': 'Velocidade da repetição',
  'replay.earlier': '{name}: mais cedo',
  'replay.later': '{name}: mais tarde',
  'replay.showAll': 'Mostrar todo o percurso',

  'report.title.post': 'Denunciar publicação',
  'report.title.comment': 'Denunciar comentário',
  'report.title.sailor': 'Denunciar velejador',
  'report.explanation':
    'A denúncia vai para quem gere este servidor. {name} não fica a saber quem a enviou.',
  'report.reason': 'Qual é o problema?',
  'report.reason.spam': 'Spam ou publicidade',
  'report.reason.abuse': 'Insultos ou assédio',
  'report.reason.unsuitable': 'Conteúdo explícito ou violento',
  'report.reason.privacy': 'Expõe a vida privada de alguém',
  'report.reason.other': 'Outro motivo',
  'report.reason.missing': 'Escolha um motivo.',
  'report.note': 'Algo a acrescentar',
  'report.submit': 'Enviar denúncia',
  'report.sent': 'Agradecemos. A sua denúncia foi enviada.',

  'results.none': 'Ainda não foram publicados resultados.',
  'results.seeStandings': 'Ver a classificação',

  'sail.nothingVisible': 'Esta saída não tem trajeto para mostrar.',
  'sail.allHidden':
    'Esta saída fica toda dentro de uma zona de privacidade, por isso o trajeto e os números não são mostrados.',
  'sail.delete.title': 'Eliminar esta saída?',
  'sail.delete.message':
    '«{title}» e as suas publicações desaparecem para sempre, em todos os seus aparelhos.',
  'sail.distance': 'Distância',
  'sail.duration': 'Tempo',
  'sail.topSpeed': 'Vel. máx.',
  'sail.tacks': 'Viragens',
  'sail.port': 'Bombordo',
  'sail.starboard': 'Estibordo',
  'sail.clock': 'Hora',
  'sail.sog': 'SOG',
  'sail.cog': 'COG',
  'sail.vmg': 'VMG',
  'sailRaces.race': 'Regata {number}',
  'sailRaces.leg':
    '{kind, select, beat {Bolina} run {Popa} other {Largo}} {number}',
  'sailRaces.mark': 'Baliza {number}',
  'sailRaces.start': 'Largada',
  'sailRaces.finish': 'Chegada',
  'windPlate.from': 'Vento {direction}',
  'windPlate.about': 'Vento de cerca de {direction}',
  'windPlate.windUp': 'Vento em cima',
  'windPlate.northUp': 'Norte em cima',

  'sailDetail.title': 'Saída',
  'sailDetail.chart': 'Carta da saída',
  'sailDetail.replay': 'Repetição',
  'sailDetail.enlarge': 'Ampliar a carta',
  'sailDetail.shrink': 'Reduzir a carta',
  'sailDetail.showAll': 'Mostrar tudo outra vez',
  'sailDetail.key': 'Legenda e cores',
  'sailDetail.key.boat': 'O barco, à hora indicada',
  'sailDetail.key.wind':
    'O vento. Toque nele para pôr o vento ou o norte em cima',
  'sailDetail.key.shift': 'Salto de vento',
  'sailDetail.key.line': 'Linha de largada',
  'sailDetail.key.mark': 'Baliza, onde foi rondada',
  'sailDetail.key.behind': 'O resto do trajeto',
  'sailDetail.key.idle': 'A virar, parado ou a motor',
  'sailDetail.key.highlight': 'Aquilo em que tocou',
  'sailDetail.key.comment': 'Um comentário',
  'sailDetail.key.hidden': 'Oculto dos outros',
  'sailDetail.colours': 'Cores do trajeto',
  'sailDetail.colours.side': 'Por amura',
  'sailDetail.colours.speed': 'Por velocidade',
  'sailDetail.races': 'Regatas',
  'sailDetail.day': 'Dia',
  'sailDetail.verdict': 'Balanço',
  'sailDetail.wind': 'Vento',
  'sailDetail.analysis': 'Análise',
  'sailDetail.stretch': 'Dados de',
  'sailDetail.stretch.whole': 'Toda a saída',
  'sailDetail.stretch.chosen': 'Das {from} às {to}',
  'sailDetail.stretch.choose': 'Escolher um troço…',
  'sailDetail.wind.enter': 'Introduzir o vento',
  'sailDetail.wind.correct': 'Corrigir o vento',
  'sailDetail.question': 'De onde vinha o vento?',
  'sailDetail.question.point':
    '{deg, select, 45 {Nordeste} 90 {Leste} 135 {Sudeste} 180 {Sul} 225 {Sudoeste} 270 {Oeste} 315 {Noroeste} other {Norte}}',
  'sailDetail.question.arrow': 'Seta do vento: {point}',
  'sailDetail.question.likelier': 'Mais provável para este barco: {point}.',
  'sailDetail.question.neither': 'Nenhum: introduzir o vento',
  'sailDetail.question.unsaved':
    'Escolha um para ver as viragens e os bordos. A sua escolha não é guardada.',
  'sailDetail.question.picked': 'Mostrado com o vento que escolheu.',
  'sailDetail.question.again': 'Escolher de novo',
  'sailDetail.start': 'Largada às {time}',
  'sailDetail.start.behind': 'Da linha',
  'sailDetail.start.over': 'Fora da linha',
  'sailDetail.start.speed': 'Ao sinal',
  'sailDetail.sides': 'Bombordo e estibordo',
  'sailDetail.sides.all': 'Total',
  'sailDetail.sides.speed': 'Vel. média',
  'sailDetail.sides.angle': 'Âng. ao vento',
  'sailDetail.sides.tackingAngle':
    'Entre os dois rumos de bolina: {angle}, sobre o fundo.',
  'sailDetail.upwind': 'Bolina',
  'sailDetail.reach': 'Largo',
  'sailDetail.downwind': 'Popa',
  'sailDetail.overTime': 'Ao longo da saída',
  'sailDetail.speed': 'Velocidade',
  'sailDetail.windDirection': 'Direção do vento',
  'sailDetail.windEstimate': 'Vento, estimado',
  'sailDetail.windSpeed': 'Vel. do vento',
  'sailDetail.heel': 'Adornamento',
  'sailDetail.tacks': 'Viragens',
  'sailDetail.quickTacks': 'Viragens rápidas',
  'sailDetail.gybes': 'Cambadelas',
  'sailDetail.turns': 'Voltas completas',
  'sailDetail.tack': 'Viragem',
  'sailDetail.quickTack': 'Viragem rápida',
  'sailDetail.gybe': 'Cambadela',
  'sailDetail.turn': 'Manobra',
  'sailDetail.manoeuvre.lost': 'Perdeu {distance}',
  'sailDetail.manoeuvre.gained': 'Ganhou {distance}',
  'sailDetail.manoeuvre.unmeasured': 'Não medida',
  'sailDetail.manoeuvre.slowest': 'Mínima {speed}',
  'sailDetail.manoeuvre.recovery': 'Recuperou em {duration}',
  'sailDetail.manoeuvre.best': 'Melhor',
  'sailDetail.manoeuvre.dayBest': 'A melhor do dia',
  'sailDetail.manoeuvre.worst': 'Pior',
  'sailDetail.shifts': 'Saltos de vento',
  'sailDetail.shift.left': '{angle} à esquerda',
  'sailDetail.shift.right': '{angle} à direita',
  'sailDetail.lift': 'A favor',
  'sailDetail.header': 'Contra',
  'sailDetail.legs': 'Pernas',
  'sailDetail.boards': 'Bordos a bombordo e a estibordo',
  'sailDetail.leg.vmg': 'VMG {speed}',
  'sailDetail.leg.angle': '{angle} ao vento',
  'sailDetail.leg.wind': 'Vento {speed}',
  'sailDetail.leg.heel': 'Adornamento {angle}',
  'sailDetail.polar': 'Polar de velocidade',
  'sailDetail.polar.hint':
    'Velocidade média em cada ângulo, com o vento a vir de cima.',
  'sailDetail.polar.all': 'Todo o vento',
  'sailDetail.showMore': 'Mostrar mais ({count, number})',
  'debrief.verdict': 'Onde se foi o tempo',
  'debrief.gun': 'Sinal às {time}',
  'debrief.gunAbout': 'Sinal pelas {time}',
  'debrief.timeAbout': 'pelas {time}',
  'debrief.correctGun': '{gun}: corrigir',
  'debrief.correctRaces': 'Corrigir as regatas',
  'debrief.topic':
    '{topic, select, start {Largada} lineBias {Extremo da linha} layline {Layline} side {Lado do percurso} tacks {Viragens} gybes {Cambadelas} rounding {Rondagem} penalty {Volta de penalização} capsize {Viranço} stop {Paragem} other {Velocidade}}',
  'debrief.wentWell': 'Correu bem',
  'debrief.practise': 'A treinar',
  'debrief.course': 'Perna a perna',
  'debrief.againstLap': '{gap} face a {leg}',
  'debrief.extra': '{share, number, percent} além da linha reta',
  'debrief.turns':
    '{tacks, plural, =0 {} one {# viragem} other {# viragens}}{both, select, true { e } other {}}{gybes, plural, =0 {} one {# cambadela} other {# cambadelas}}',
  'debrief.rounding': 'Entrada a {inSpeed}, saída a {outSpeed}',
  'debrief.lost': 'Perdeu {duration}',
  'debrief.handling': 'Manobras',
  'debrief.leg.sailed': 'Navegado',
  'debrief.leg.straight': 'Linha reta',
  'debrief.leg.vmg': 'VMG à baliza',
  'debrief.leg.turnsCost': 'Perdido nas manobras',
  'debrief.leg.side': 'Lado, olhando para barlavento',
  'debrief.leg.sideTaken':
    '{side, select, left {Esquerda} right {Direita} other {Centro}}',
  'debrief.leg.lifted': 'No bordo favorável, nos saltos',
  'debrief.leg.headers': 'Viragens em saltos contra',
  'debrief.leg.estimated':
    'Estimados pelo rumo do barco, o bordo favorável e os saltos são aproximados.',
  'debrief.leg.countOf': '{count} de {all}',
  'debrief.leg.overstood': 'Além da layline',
  'debrief.start.picture': 'Os últimos dois minutos antes do sinal',
  'debrief.start.speeds': 'Velocidade até ao sinal',
  'debrief.start.gun': 'Sinal',
  'debrief.start.full': 'Vel. plena',
  'debrief.start.late': 'Atraso',
  'debrief.start.pin': 'Boia',
  'debrief.start.boat': 'Comissão',
  'debrief.start.favoured':
    'O lado da {end, select, pin {boia} other {comissão}} era favorecido, por {distance}.',
  'debrief.start.gaveAway':
    'Largar longe dele custou {distance}, cerca de {duration}.',
  'debrief.start.square':
    'A linha estava neutra, tanto quanto se conhece o vento.',
  'debrief.start.estimated':
    'O sinal é estimado pelo trajeto e, sem linha, não se sabe qual foi o atraso do barco.',
  'debrief.start.noLine': 'Sem linha, não se sabe qual foi o atraso do barco.',
  'debrief.quickTacks':
    '{count, plural, one {# viragem rápida} other {# viragens rápidas}}',
  'debrief.otherCourse':
    'Juntos, os barcos mostram outras balizas ou outra chegada. Comparar segue essas.',

  'sailor.title': 'Velejador',
  'sailor.menu': 'Mais opções deste perfil',
  'sailor.boats': 'Barcos',
  'sailor.show': 'Mostrar',
  'sailor.sails': 'Saídas',
  'sailor.posts': 'Publicações',
  'sailor.sails.empty': 'Não há saídas para mostrar.',
  'sailor.posts.empty': 'Não há publicações para mostrar.',

  'sailorList.followers': 'Seguidores',
  'sailorList.following': 'A seguir',
  'sailorList.requests': 'Pedidos para seguir',
  'sailorList.blocked': 'Velejadores bloqueados',
  'sailorList.followers.empty': 'Ainda sem seguidores.',
  'sailorList.following.empty': 'Ainda não segue ninguém.',
  'sailorList.requests.empty': 'Ninguém está à espera de resposta.',
  'sailorList.blocked.empty': 'Não bloqueou ninguém.',
  'sailorList.approve': 'Aprovar',
  'sailorList.decline': 'Recusar {name}',
  'sailorList.remove': 'Remover',
  'sailorList.waiting': 'Pendente',
  'sailorList.unblock': 'Desbloquear',

  'sailors.follow.none': 'Seguir',
  'sailors.follow.pending': 'Pendente',
  'sailors.follow.accepted': 'A seguir',
  'sailors.unfollow.title': 'Deixar de seguir {name}?',
  'sailors.unfollow.message':
    'Para voltar a seguir, precisará de nova aprovação.',
  'sailors.unfollow.confirm': 'Deixar de seguir',
  'sailors.remove': 'Remover seguidor',
  'sailors.remove.title': 'Remover {name} dos seus seguidores?',
  'sailors.remove.message':
    'A pessoa não é avisada. Pode voltar a seguir o seu perfil, a menos que exija aprovar novos seguidores.',
  'sailors.remove.confirm': 'Remover',
  'sailors.block.confirm': 'Bloquear',
  'sailors.block.title': 'Bloquear {name}?',
  'sailors.block.message':
    'Deixam de se seguir, de se encontrar e de ver as saídas e publicações um do outro. Nenhum dos dois fica na tripulação do outro. A pessoa não é avisada.',
  'sailors.block.waiting':
    'O bloqueio ainda não chegou ao servidor. Até lá, {name} continua a ver as suas saídas.',
  'sailors.block.done': 'Bloqueou {name}. Pode anular nas Definições.',
  'sailors.report': 'Denunciar',
  'sailors.search.name': 'Nome, classe ou n.º de vela',
  'sailors.search.noMatch':
    'Ninguém corresponde a «{name}». Tente só uma parte.',
  'sailors.search.alone': 'Ainda não há ninguém para mostrar.',
  'sailors.followsMe': 'Segue o seu perfil',
  'sailors.tie.crew': 'Navega consigo',
  'sailors.tie.raced': 'Fez regatas consigo',
  'sailors.tie.entered': 'Na mesma prova',
  'sailors.tie.friendOfFriend': 'Perfil seguido por um amigo',
  'sailors.share': 'Partilhar este perfil',
  'sailors.followers': '{count, plural, one {# seguidor} other {# seguidores}}',
  'sailors.following': 'A seguir {count, number}',
  'sailors.season': 'Época {year}',
  'sailors.season.earlier': 'Época anterior',
  'sailors.season.later': 'Época seguinte',
  'sailors.season.sails': 'Saídas',
  'sailors.season.distance': 'Distância',
  'sailors.season.hours': 'Horas',

  'sailorSearch.title': 'Procurar velejadores',

  'sailTile.tacks': '{count, plural, one {# viragem} other {# viragens}}',
  'sailTile.hidden': 'Trajeto oculto por privacidade',
  'sailTile.races': '{count, plural, one {# regata} other {# regatas}}',

  'sailTitle.morning': 'Saída de manhã',
  'sailTitle.afternoon': 'Saída à tarde',
  'sailTitle.evening': 'Saída ao fim do dia',
  'sailTitle.night': 'Saída noturna',
  'sailTitle.sample': 'Regata de exemplo em Cascais',

  'saveSail.screen': 'Guardar saída',
  'saveSail.title': 'Título',
  'saveSail.nothing':
    'Ainda não há nada para guardar: o GPS não deu um trajeto utilizável.',
  'saveSail.carryOn': 'Continuar a gravar',
  'saveSail.discard': 'Descartar saída',
  'saveSail.discard.title': 'Descartar esta saída?',
  'saveSail.discard.message': 'O trajeto desaparece para sempre.',
  'saveSail.discard.confirm': 'Descartar',
  'saveSail.trimmed':
    'Parte deste trajeto parece uma viagem por estrada, que pode levar à sua porta. Fica de fora: a saída vai das {from} às {to}.',
  'saveSail.untrimmed':
    'A viagem por estrada mantém-se. Quem puder ver esta saída verá aonde leva.',
  'saveSail.undo': 'Anular',
  'saveSail.trim': 'Deixar de fora',

  'sending.finished':
    'Cortou a linha de chegada. A sua posição já não é enviada e a gravação continua.',
  'sending.raceOver':
    'A regata já não está em direto e a sua posição deixou de ser enviada.',
  'sending.refused':
    'Já não pode enviar por este barco e a sua posição deixou de ser enviada.',
  'sending.berthHidden':
    'Uma nova zona de privacidade oculta o local onde parou.',

  'settings.title': 'Definições',
  'settings.display': 'Apresentação',
  'settings.language': 'Idioma',
  'settings.language.phone': 'Como no telemóvel',
  'settings.units': 'Unidades',
  'settings.units.nautical': 'nós, MN',
  'settings.units.metric': 'km/h, km',
  'settings.units.imperial': 'mph, mi',
  'settings.night': 'Modo noturno',
  'settings.night.hint':
    'Vermelho sobre preto, para poupar a visão noturna. Auto segue o pôr e o nascer do sol onde está.',
  'settings.night.auto': 'Auto',
  'settings.night.on': 'Ligado',
  'settings.night.off': 'Desligado',
  'settings.racing': 'Regatas',
  'settings.startAssistant': 'Assistente de largada',
  'settings.startAssistant.hint':
    'Distância e tempo até à linha, a partir da Carta.',
  'settings.startAssistant.warningTitle': 'Consulte as regras da classe',
  'settings.startAssistant.warning':
    'Muitas classes proíbem ajudas eletrónicas em regata. Consulte o anúncio de regata e as regras da classe antes de usar o assistente de largada.',
  'settings.startAssistant.confirm': 'Ativar',
  'settings.bowOffset': 'Distância à proa (m)',
  'settings.bowOffset.hint': 'Do telemóvel à proa, de 0 a {max} m.',
  'settings.about': 'Acerca',
  'settings.account.title': 'Conta',
  'settings.account.signOut': 'Terminar sessão',
  'settings.account.signOutQuestion': 'Terminar sessão?',
  'settings.account.unsent':
    '{count, plural, one {# saída ou alteração está por enviar. Fica} other {# saídas ou alterações estão por enviar. Ficam}} neste telemóvel até voltar a iniciar sessão nesta conta.',

  'sharePhoto.title': 'Partilhar foto',
  'sharePhoto.averageSpeed': 'Vel. média',
  'sharePhoto.backgrounds': 'Com fundo',
  'sharePhoto.transparent': 'Transparente, para pôr sobre uma foto',
  'sharePhoto.preview': 'Pré-visualização: {style}',
  'sharePhoto.cut.mine':
    'A sua zona de privacidade é cortada do trajeto e dos números.',
  'sharePhoto.cut.owner':
    'A zona de privacidade do armador é cortada do trajeto e dos números.',
  'sharePhoto.cut.both':
    'A sua zona de privacidade e a do armador são cortadas do trajeto e dos números.',
  'sharePhoto.tooShort':
    'Esta saída fica tão perto de onde começou ou acabou que, escondido o local, não sobra nada. O trajeto inteiro mostrá-lo-ia.',
  'sharePhoto.showWhole': 'Usar o trajeto inteiro',
  'sharePhoto.allHidden':
    'Esta saída fica toda dentro de uma zona de privacidade, por isso não há nada para mostrar.',
  'sharePhoto.cutPending':
    'Primeiro é preciso cortar a zona de privacidade do armador. Tente de novo quando tiver rede e a saída estiver enviada.',
  'sharePhoto.covered': 'Estas imagens são a cores.',
  'sharePhoto.uncover': 'Mostrá-las',
  'sharePhoto.save': 'Guardar',
  'sharePhoto.saved': 'A imagem foi guardada.',
  'sharePhoto.share': 'Partilhar',
  'sharePhoto.style.chart': 'Carta',
  'sharePhoto.style.night': 'Noite',
  'sharePhoto.style.compass': 'Agulha',
  'sharePhoto.style.logbook': 'Diário',
  'sharePhoto.style.photo': 'Foto sua',
  'sharePhoto.style.sunset': 'Pôr do sol',
  'sharePhoto.style.blueprint': 'Plano',
  'sharePhoto.style.signals': 'Bandeiras',
  'sharePhoto.style.instrument': 'Painel',
  'sharePhoto.style.postcard': 'Postal',
  'sharePhoto.style.classic': 'Clássico',
  'sharePhoto.style.ink': 'Tinta',
  'sharePhoto.style.headline': 'Manchete',
  'sharePhoto.style.corner': 'Canto',
  'sharePhoto.style.badge': 'Emblema',
  'sharePhoto.style.speed': 'Velocidade',
  'sharePhoto.style.sides': 'Amuras',
  'sharePhoto.style.trace': 'Gráfico',
  'sharePhoto.style.neon': 'Néon',
  'sharePhoto.style.label': 'Etiqueta',

  'sharing.post': 'Publicar no feed',
  'sharing.end.start': 'Esconder de onde parti',
  'sharing.end.finish': 'Esconder onde cheguei',
  'sharing.end.both': 'Esconder de onde parti e onde cheguei',
  'sharing.end.stopover': 'Esconder onde fiz escala',
  'sharing.end.zone':
    'Acrescenta aqui {count, plural, one {uma zona de privacidade} other {# zonas de privacidade}}. Mais ninguém vê os seus trajetos lá dentro. Pode alterar isto nas Definições.',
  'sharing.end.trim':
    'Não pode ter mais de {max} zonas de privacidade, por isso a parte a pontilhado é cortada desta saída.',
  'sharing.end.shown': 'Quem vir esta saída verá este local exato.',
  'sharing.check': 'Verificar primeiro na carta',
  'sharing.check.hint':
    'Sem ligação, não é possível encontrar todos os locais de amarração e paragens. Antes de alguém ver esta saída, os que forem encontrados são ocultados por uma zona de privacidade.',
  'berthCheck.zoneAdded':
    'Uma nova zona de privacidade oculta onde esteve em terra em «{title}».',
  'berthCheck.trimmed':
    'Sem espaço para outra zona de privacidade, «{title}» foi recortada para ocultar onde esteve em terra.',
  'berthCheck.madePrivate':
    'Sem espaço para uma zona de privacidade que oculte onde esteve em terra, «{title}» ficou privada.',
  'sharing.approval': 'Aprovar novos seguidores',
  'sharing.approval.hint':
    'Sem isto, qualquer pessoa pode seguir o seu perfil e ver esta saída.',
  'sharing.asOthers': 'Ver como os outros',
  'sharing.asOthers.cut':
    'A parte a pontilhado do trajeto fica escondida deles.',
  'sharing.asOthers.whole':
    'Nenhuma zona de privacidade esconde parte deste trajeto.',
  'sharing.asOthers.public':
    'Isto é tudo o que os outros velejadores recebem desta saída.',
  'sharing.asOthers.followers':
    'Isto é tudo o que os seus seguidores recebem desta saída.',
  'sharing.asOthers.private':
    'Esta saída é privada. Se a partilhasse, os outros receberiam isto.',
  'sharing.asOthers.behind':
    'As últimas alterações ainda não chegaram ao servidor, por isso não aparecem aqui.',
  'sharing.followers.none': 'Ainda não tem seguidores.',
  'sharing.followers.title': 'Os seus seguidores atuais',
  'sharing.followers.more': '{names} e outros',

  'signIn.create': 'Criar conta',
  'signIn.name': 'O seu nome',
  'signIn.nameHint':
    'Os outros velejadores veem o seu nome, nunca o seu email.',
  'signIn.email': 'Email',
  'signIn.password': 'Palavra-passe',
  'signIn.passwordHint':
    'Pelo menos {min, plural, one {# carácter} other {# caracteres}}.',
  'signIn.showPassword': 'Mostrar palavra-passe',
  'signIn.hidePassword': 'Ocultar palavra-passe',
  'signIn.toCreate': 'Criar uma conta',
  'signIn.toSignIn': 'Já tenho conta',
  'signIn.offerAccount': 'Não tem conta com este endereço?',
  'signIn.offerAccountAction': 'Criar uma',
  'signIn.expired':
    'A sua sessão terminou. Inicie sessão de novo: o que está por enviar continua a salvo neste telemóvel.',
  'signIn.provider': 'Continuar com {provider}',
  'signIn.providerNotSetUp': '{provider}: não configurado neste servidor',
  'signIn.providerElsewhere': '{provider}: indisponível aqui',
  'signIn.asGuest': 'Continuar sem conta',
  'signIn.asGuestHint':
    'A gravação, a análise e a carta funcionam sem conta. As suas saídas passam para a conta quando iniciar sessão.',
  'signIn.server.title': 'Servidor',
  'signIn.server.address': 'Endereço do servidor',
  'signIn.server.hint':
    'O seu clube pode ter um próprio. A sua conta e as suas saídas ficam lá guardadas.',
  'signIn.server.invalid': 'Introduza um endereço como sail.example.org.',
  'signIn.server.unencrypted':
    'Este endereço não é cifrado. Use-o só numa rede de confiança.',
  'signIn.server.useOwn': 'Usar o servidor padrão',
  'signIn.forgot.link': 'Esqueceu-se da palavra-passe?',
  'signIn.forgot.title': 'Repor palavra-passe',
  'signIn.forgot.hint':
    'Enviamos-lhe por email uma ligação para escolher uma nova palavra-passe.',
  'signIn.forgot.send': 'Enviar ligação',
  'signIn.forgot.sent':
    'Se existir uma conta para {email}, a ligação vai a caminho.',
  'signIn.reset.title': 'Nova palavra-passe',
  'signIn.reset.password': 'Nova palavra-passe',
  'signIn.reset.done':
    'A palavra-passe foi alterada. Inicie sessão com a nova.',

  'signInPrompt.text': 'Inicie sessão para velejar com outros',
  'signInPrompt.signIn': 'Iniciar sessão',

  'startAssistant.title': 'Largada',
  'startAssistant.toGun': 'Para o sinal',
  'startAssistant.sinceGun': 'Desde o sinal',
  'startAssistant.preset': '{minutes} min',
  'startAssistant.sync': 'Acertar',
  'startAssistant.stop': 'Parar',
  'startAssistant.stopTitle': 'Parar a contagem?',
  'startAssistant.distance': 'Da proa à linha',
  'startAssistant.over': 'FORA',
  'startAssistant.metres': 'm',
  'startAssistant.seconds': 's',
  'startAssistant.timeToLine': 'Tempo à linha',
  'startAssistant.timeToBurn': 'A queimar',
  'startAssistant.late': 'Atraso',
  'startAssistant.favoured.pin': 'Boia favorecida em {advantage}',
  'startAssistant.favoured.boat': 'Comissão favorecida em {advantage}',
  'startAssistant.square': 'A linha está perpendicular ao vento',
  'startAssistant.needsWind': 'Introduza o vento para ver o extremo favorecido',
  'startAssistant.needsLine':
    'Vá a cada extremo da linha e marque-o, ou carregue a linha de uma prova.',
  'startAssistant.needs.pin': 'Agora marque a boia.',
  'startAssistant.needs.boat': 'Agora marque a comissão.',
  'startAssistant.drawing': 'A linha, com {length}, e o percurso por cima',
  'startAssistant.courseSide': 'Lado do percurso',
  'startAssistant.end.pin': 'Boia',
  'startAssistant.end.boat': 'Comissão',
  'startAssistant.ping.pin': 'Marcar boia',
  'startAssistant.ping.boat': 'Marcar comissão',
  'startAssistant.pinged.pin': 'Boia marcada',
  'startAssistant.pinged.boat': 'Comissão marcada',
  'startAssistant.noFix': 'Não marcado: ainda não há posição GPS.',
  'startAssistant.staleFix':
    'Não marcado: a posição GPS está desatualizada. Espere por uma nova.',
  'startAssistant.poorFix':
    'Não marcado: a posição GPS não tem uma precisão de {accuracy}. Ponha o telemóvel a céu aberto.',
  'startAssistant.sameSpot':
    'Não marcado: ainda está no outro extremo da linha.',
  'startAssistant.wind': 'Vento de (° verd.)',
  'startAssistant.windRange': 'Introduza de 0 a 360.',
  'startAssistant.windLeft': 'Vento {step}° para a esquerda',
  'startAssistant.windRight': 'Vento {step}° para a direita',
  'startAssistant.load': 'Carregar a linha de uma prova',
  'startAssistant.noEvents':
    'Nenhuma das provas em que os seus barcos estão inscritos tem ainda linha de largada.',
  'startAssistant.loaded': 'Linha carregada',
  'startAssistant.swap': 'Trocar o lado do percurso',
  'startAssistant.clear': 'Limpar a linha',
  'startAssistant.notRecording': 'Grave para ter um resumo desta largada.',
  'startAssistant.record': 'Gravar',

  'sync.phoneOnly': 'Neste telemóvel',
  'sync.local': 'Por enviar',
  'sync.uploading': 'A enviar',
  'sync.synced': 'Sincronizada',
  'sync.failed': 'Não enviada',
  'sync.privacyWaiting':
    '{count, plural, one {Uma alteração de privacidade ainda não chegou} other {# alterações de privacidade ainda não chegaram}} ao servidor. Os outros continuam a ver o que viam antes.',
  'sync.held':
    'O servidor foi restaurado de uma cópia de segurança. Ninguém vê o seu perfil, saídas ou publicações até que os reveja.',
  'sync.details': 'Detalhes',
  'sync.offline': 'Está sem rede. O que vê pode estar desatualizado.',
  'sync.savedCopy':
    'Não é possível contactar o servidor. Estava assim em {savedAt}.',

  'trackFile.empty': 'O ficheiro está vazio.',
  'trackFile.tooLarge': 'O ficheiro excede o limite de {maxMb, number} MB.',
  'trackFile.tooManyPoints':
    'O ficheiro tem mais de {maxPoints, number} pontos.',
  'trackFile.unpacksTooLarge':
    'Descomprimido, o arquivo excede o limite de {maxMb, number} MB.',
  'trackFile.tooManyFiles':
    'O arquivo tem mais de {maxFiles, number} ficheiros.',
  'trackFile.tooManyBoats': 'O ficheiro tem mais de {maxBoats, number} barcos.',
  'trackFile.noTrackInArchive':
    'Não há nenhum ficheiro de trajeto neste arquivo.',
  'trackFile.spreadsheet':
    'É uma folha de cálculo. Guarde-a primeiro como CSV.',
  'trackFile.unknownFormat':
    'Não é um ficheiro de trajeto GPX, KML, TCX, FIT, VKX, CSV ou NMEA.',
  'trackFile.damaged':
    'Este ficheiro {format} está danificado. Exporte-o de novo.',
  'trackFile.routeOnly':
    'O ficheiro só tem uma rota planeada ou waypoints, não um trajeto gravado.',
  'trackFile.noPositions': 'O ficheiro não tem posições GPS.',
  'trackFile.noTimes':
    'O trajeto não tem horas, por isso não é possível calcular velocidades nem viragens.',
  'trackFile.fewTimes':
    'Há poucos pontos com hora ({timed, number} de {points, number}), por isso não é possível calcular velocidades nem viragens.',
  'trackFile.wrongTimes':
    'As horas do trajeto não podem estar certas: são do ano {year}.',
  'trackFile.tooShort':
    'O trajeto não tem duas posições precisas entre as quais um barco pudesse ter navegado.',
  'trackFile.noDates': 'O ficheiro tem horas, mas não tem data.',
  'trackFile.oneTime':
    'Todos os pontos têm a mesma hora, pelo que não é possível calcular velocidades nem viragens.',
  'trackFile.noColumns':
    'A tabela precisa de colunas chamadas latitude, longitude e time.',
  'trackFile.unreadableTime':
    'Não é possível ler a hora «{value}» na linha {row}. Escreva-a como 2025-06-14 13:05:00.',
  'trackFile.unreadablePosition':
    'Não é possível ler a posição «{value}» na linha {row}. Escreva-a em graus, como 38.6912.',
  'trackFile.ambiguousDate':
    'A data «{value}» na linha {row} pode começar pelo dia ou pelo mês. Escreva-a como 2025-06-14.',
  'trackFile.roundedTimes':
    'As horas perderam os segundos, como acontece quando uma folha de cálculo guarda o ficheiro. Use o original.',

  'visibility.label': 'Quem pode ver',
  'visibility.public': 'Pública',
  'visibility.followers': 'Seguidores',
  'visibility.private': 'Privada',
  'visibility.public.hint':
    'Qualquer velejador com sessão iniciada pode ver esta saída.',
  'visibility.followers.hint': 'Só os seus seguidores podem ver esta saída.',
  'visibility.private.hint': 'Mais ninguém pode ver esta saída.',
  'visibility.withoutAccount':
    'Mais ninguém. Inicie sessão para partilhar as suas saídas.',
};
