/** Polish, with Ty. No past tense speaks of the sailor, as it would need a gender. */
export const pl = {
  'boat.title': 'Łódź',
  'boat.register': 'Dodaj łódź',
  'boat.name': 'Nazwa',
  'boat.className': 'Klasa',
  'boat.sailNumber': 'Numer na żaglu',
  'boat.sailNumber.hint': 'Wcześniejsze rejsy zachowują ówczesny numer.',
  'boat.gone': 'Ta łódź nie jest już Twoja i nie należysz do jej załogi.',
  'boat.crew': 'Załoga',
  'boat.crew.hint':
    'Załoga ma wspólną checklistę i może nagrywać rejsy na tej łodzi. Strefa prywatności armatora przycina także te rejsy.',
  'boat.crew.owner': 'Armator',
  'boat.crew.add': 'Dodaj do załogi',
  'boat.crew.addThis': 'Dodaj',
  'boat.crew.aboard': 'W załodze',
  'boat.crew.remove': 'Usuń: {name}',
  'boat.crew.remove.title': '{name}: usunąć z załogi?',
  'boat.crew.remove.message':
    'Ta osoba od razu straci checklistę. Jej rejsy zostaną.',
  'boat.crew.remove.confirm': 'Usuń',
  'boat.leave': 'Opuść załogę',
  'boat.leave.title': 'Opuścić załogę łodzi {name}?',
  'boat.leave.message': 'Stracisz checklistę. Twoje rejsy zostaną.',
  'boat.delete': 'Usuń łódź',
  'boat.delete.title': 'Usunąć łódź {name}?',
  'boat.delete.message':
    'Zniknie też lista załogi, checklista i zgłoszenia do regat. Rejsy zostaną.',

  'boats.boat': 'Łódź',
  'boats.chosen': 'Łódź: {name}',
  'boats.none': 'Bez łodzi',
  'boats.former': 'Dawna łódź',
  'boats.checklistProgress': 'Gotowe: {done, number} z {count, number}',

  'calendar.date': 'Data',
  'calendar.timeHint':
    'Według zegara telefonu, np. 14:05 lub, co do sekundy, 14:05:30.',
  'calendar.notTime': 'Wpisz godzinę, np. 14:05.',
  'calendar.previous': 'Poprzedni miesiąc',
  'calendar.next': 'Następny miesiąc',

  'chart.ownBoat': 'Moja pozycja',
  'chart.lastKnown': 'Ostatnia znana pozycja',
  'chart.follow': 'Śledź moją pozycję',
  'chart.zoomIn': 'Przybliż',
  'chart.zoomOut': 'Oddal',
  'chart.start': 'Start',
  'chart.noDepths': 'Brak tu głębokości i pław',
  'chart.depths': 'Głębokości w metrach. Skały i wraki nie są pokazane.',

  'chartAreas.title': 'Mapy offline',
  'chartAreas.picker': 'Obszar do zapisania',
  'chartAreas.save': 'Zapisz ten obszar',
  'chartAreas.extent': '{width} × {height}',
  'chartAreas.hint': '{extent}, aż do skali portowej.',
  'chartAreas.tooLarge':
    'Ten obszar jest za duży. Przybliż mapę, aby go zapisać.',
  'chartAreas.offline': 'Zapisanie obszaru wymaga połączenia.',
  'chartAreas.none':
    'Brak zapisanych obszarów. Przesuń mapę na swój akwen i zapisz ją przed oddaniem cum.',
  'chartAreas.position':
    '{latDeg}°{latMin}′{north, select, true {N} other {S}} {lonDeg}°{lonMin}′{east, select, true {E} other {W}}',
  'chartAreas.kilobytes': '{size} kB',
  'chartAreas.megabytes': '{size} MB',
  'chartAreas.saved': '{extent} · {size} · zapisano {date}',
  'chartAreas.saving': 'Zapisywanie: {progress, number, percent} · {size}',
  'chartAreas.stalled':
    'Zatrzymano na {progress, number, percent}. Sprawdź połączenie i wolne miejsce.',
  'chartAreas.delete': 'Usuń: {name}',
  'chartAreas.deleteTitle': 'Usunąć ten obszar?',
  'chartAreas.deleteMessage': 'Ponowne zapisanie będzie wymagało połączenia.',

  'checklist.title': 'Checklista',
  'checklist.of': 'Checklista łodzi {name}',
  'checklist.empty':
    'Dodaj, co sprawdzić lub zabrać. Tę listę widzi cała załoga.',
  'checklist.refused': 'Checklistę łodzi mogą otworzyć tylko armator i załoga.',
  'checklist.newItem': 'Nowy punkt',
  'checklist.add': 'Dodaj',
  'checklist.tickedBy': 'Odhaczone: {name}',
  'checklist.delete': 'Usuń: {item}',
  'checklist.delete.title': 'Usunąć ten punkt dla całej załogi?',

  'club.title': 'Klub',
  'club.calendar': 'Kalendarz',
  'club.upcoming': 'Nadchodzące',
  'club.past': 'Minione',
  'club.none.upcoming': 'Nie zaplanowano żadnych regat.',
  'club.none.past': 'Nie rozegrano jeszcze żadnych regat.',
  'club.show.upcoming': 'Zobacz nadchodzące',
  'club.show.past': 'Zobacz minione',
  'club.createEvent': 'Utwórz regaty',
  'club.admins': 'Administratorzy',
  'club.noAdmins':
    'Ten klub nie ma administratora. Może go wyznaczyć operator serwera.',
  'club.addAdmin': 'Dodaj administratora',
  'club.makeAdmin': 'Wyznacz',
  'club.removeAdmin': 'Usuń: {name}',
  'club.removeAdmin.title': '{name}: usunąć z administratorów?',
  'club.removeAdmin.confirm': 'Usuń',

  'clubs.search': 'Szukaj klubów',
  'clubs.myEvents': 'Moje najbliższe regaty',
  'clubs.clubs': 'Kluby',
  'clubs.none': 'Nie ma tu jeszcze klubów.',
  'clubs.noMatch': 'Żaden klub nie pasuje do „{name}”.',
  'clubs.create': 'Utwórz klub',
  'clubs.name': 'Nazwa klubu',
  'clubs.nameHint': 'Będziesz nim administrować i możesz dodać inne osoby.',
  'clubs.youAreAdmin': 'Administrujesz tym klubem',

  'common.back': 'Wstecz',
  'common.cancel': 'Anuluj',
  'common.close': 'Zamknij',
  'common.delete': 'Usuń',
  'common.edit': 'Edytuj',
  'common.loading': 'Wczytywanie',
  'common.ok': 'OK',
  'common.retry': 'Ponów',
  'common.save': 'Zapisz',

  'compose.title.new': 'Nowy post',
  'compose.title.edit': 'Edytuj post',
  'compose.submit': 'Opublikuj',
  'compose.type': 'Rodzaj posta',
  'compose.text': 'Tekst',
  'compose.text.placeholder': 'Jak było na wodzie?',
  'compose.empty': 'Napisz coś albo dodaj zdjęcie lub rejs.',
  'compose.photos': 'Zdjęcia',
  'compose.photos.hint': 'Najwyżej {max}. Dane o lokalizacji są usuwane.',
  'compose.photos.leftOut':
    'Post mieści {max} zdjęć, więc pominięto {count, plural, one {ostatnie} few {# ostatnie} many {# ostatnich} other {# ostatniego}}.',
  'compose.photos.add': 'Dodaj zdjęcia',
  'compose.photos.remove': 'Usuń zdjęcie {number}',
  'compose.sail': 'Rejs',
  'compose.sail.none': 'Bez rejsu',
  'compose.audience.private':
    'Ten rejs jest prywatny, więc nikt inny nie zobaczy posta. Możesz to tutaj zmienić.',
  'compose.audience.onlyYou':
    'Tylko Ty widzisz ten post. Możesz go tutaj udostępnić.',
  'compose.audience.public': 'Ten post widzi każdy zalogowany żeglarz.',
  'compose.audience.followers':
    'Ten post widzą tylko osoby, które Cię obserwują.',
  'compose.rules':
    'Publikując, zobowiązujesz się nie zamieszczać obelg, spamu ani treści nieprzyzwoitych. Posty mogą być zgłaszane i usuwane.',

  'control.about.scheduled':
    'Włącz relację przed sygnałem ostrzeżenia, aby łodzie mogły dołączyć.',
  'control.about.live':
    'Przyjęte łodzie mogą wysyłać pozycje, a każda zalogowana osoba może oglądać.',
  'control.about.finished':
    'Łodzie nie wysyłają już pozycji. Opublikuj wyniki, gdy będą gotowe.',
  'control.about.official': 'Wyniki są oficjalne. Nadal można je poprawić.',
  'control.setLive': 'Włącz relację na żywo',
  'control.finish': 'Zakończ wyścig',
  'control.finish.title': 'Zakończyć wyścig?',
  'control.finish.message':
    'Wszystkie telefony przestaną wysyłać, także na łodziach, które wciąż się ścigają.',
  'control.reopen': 'Wznów relację na żywo',
  'control.gun': 'Sygnał startu',
  'control.newGun': 'Ustaw nowy start',
  'control.newGunHint': 'Po odroczeniu lub falstarcie generalnym',
  'control.gunTime': 'Godzina sygnału',
  'control.fromNow': 'Liczone od chwili dotknięcia',
  'control.inMinutes': '{minutes, plural, =0 {Teraz} other {+#\u00a0min}}',
  'control.move': 'Przestaw znak',
  'control.moveHint': 'Obowiązuje od tej chwili',
  'control.correct': 'Popraw trasę',
  'control.correctHint': 'Wpisano ją błędnie: dotyczy całego wyścigu',
  'control.shorten': 'Skróć trasę',
  'control.shortenAt': 'Meta na znaku {number}',
  'control.fullCourse': 'Pełna trasa',

  'course.start': 'Linia startu',
  'course.finish': 'Linia mety',
  'course.finishAtStart': 'Bez niej metą jest linia startu.',
  'course.mark': 'Znak {number}',
  'course.gate': 'Bramka {number}',
  'course.pin': 'Pin',
  'course.boat': 'Komisja',
  'course.buoy': 'Boja',
  'course.firstBuoy': 'Boja A',
  'course.secondBuoy': 'Boja B',
  'course.hint': '{part}, {buoy}: dotknij mapy, aby ustawić.',
  'course.pickHint': 'Wybierz boję poniżej, aby ją przesunąć.',
  'course.incomplete':
    'Ustaw wszystkie boje. Końce linii lub bramki musi dzielić co najmniej {length}.',
  'course.here': 'Na mojej pozycji',
  'course.noFix': 'Nie ma jeszcze pozycji GPS. Spróbuj za chwilę.',
  'course.addMark': 'Dodaj znak',
  'course.addGate': 'Dodaj bramkę',
  'course.roundAgain': 'Okrąż ponownie',
  'course.roundWhich': 'Który znak okrążyć ponownie?',
  'course.remove': 'Usuń: {part}',
  'course.earlier': '{part}: okrąż wcześniej',

  'deleteAccount.title': 'Usuń konto',
  'deleteAccount.goes':
    'Konto {account} zostanie od razu usunięte z serwera i z tego telefonu wraz z rejsami, postami, zdjęciami, łodziami i obserwacjami. Znikną też niewysłane rejsy. Nie można tego cofnąć.',
  'deleteAccount.stays':
    'Inni żeglarze zachowają swoje rejsy na Twoich łodziach. Oficjalne wyniki zostaną, bez Twojego nazwiska.',
  'deleteAccount.exportFirst': 'Najpierw eksportuj dane',
  'deleteAccount.word': 'Wpisz {word}, aby potwierdzić',
  'deleteAccount.word.wrong': 'Wpisz {word} wielkimi literami.',
  'deleteAccount.done': 'Twoje konto zostało usunięte.',

  'disclaimer.tagline': 'Nagraj rejs.\nUcz się z każdego zwrotu.',
  'disclaimer.accept': 'Rozumiem',

  'editEvent.name': 'Nazwa regat',
  'editEvent.gun': 'Godzina startu',
  'editEvent.setCourse': 'Ustaw trasę',
  'editEvent.courseSummary':
    '{hasLine, select, true {Linia startu} other {Brak linii startu}}, {marks, plural, =0 {brak znaków} one {# znak} few {# znaki} many {# znaków} other {# znaku}}',

  'editResults.prefilled':
    'Wypełniono według kolejności na wodzie, bez przelicznika. Porównaj każdą łódź z protokołem mety.',
  'editResults.noBoats': 'Do tych regat nie przyjęto żadnej łodzi.',
  'editResults.place': 'Miejsce',
  'editResults.tie': 'Ex aequo z jachtem powyżej',
  'editResults.elapsed': 'Czas wyścigu',
  'editResults.notElapsed': 'Wpisz czas, np. 42:10 lub 1:02:10.',
  'editResults.code': 'Kod',
  'editResults.noCode': 'Brak',
  'editResults.untracked': 'Bez śledzenia',
  'editResults.notSeenFinishing': 'Nie wykryto na mecie',
  'editResults.publish': 'Opublikuj',
  'editResults.checkTimes':
    'Niektórych czasów nie da się odczytać. Oznaczono je powyżej.',

  'editSail.title': 'Edytuj rejs',
  'editSail.name': 'Tytuł',
  'editSail.remove': 'Usuń: {name}',
  'editSail.wind': 'Wiatr',
  'editSail.wind.dial': 'Uchwyt róży wiatrów',
  'editSail.wind.from': 'Wiatr z (°)',
  'editSail.wind.estimated':
    'Ślad wskazuje na około {direction}. Przeciągnij strzałkę, jeśli wiesz lepiej.',
  'editSail.wind.measured':
    'Przyrządy pokazują {direction}. Przeciągnij strzałkę, jeśli się myliły.',
  'editSail.wind.unknown':
    'Ze śladu nie da się tego ustalić. Przeciągnij strzałkę tam, skąd wiało.',
  'editSail.wind.entered': 'Twój kierunek wiatru obowiązuje przez cały rejs.',
  'editSail.wind.speed': 'Siła wiatru ({unit})',
  'editSail.wind.clear': 'Wyczyść wiatr',
  'editSail.track': 'Ślad',
  'editSail.trim': 'Przytnij końce',
  'editSail.trim.hint': 'Całe nagranie zostaje, a resztę widzisz tylko Ty.',
  'editSail.trim.cutsStart': 'Start o {time} zostaje odcięty.',
  'editSail.trim.keepStart': 'Zachowaj',
  'editSail.trimmed': 'Przycięty',
  'editSail.motoring': 'Na silniku lub na holu',
  'editSail.motoring.add': 'Oznacz silnik lub hol',
  'editSail.motoring.hint':
    'Nie liczy się do odcinków, wiatru, średnich ani prędkości maksymalnej.',
  'editSail.starts': 'Starty',
  'editSail.start.add': 'Dodaj start',
  'editSail.start.hint':
    'Ustaw linię i sygnał, aby zobaczyć, jak wyszedł start.',

  'editRaces.title': 'Wyścigi',
  'editRaces.row': 'Popraw wyścigi',
  'editRaces.hint': 'Przesuń sygnał, znak lub metę albo dodaj wyścig.',
  'editRaces.needsWind':
    'Wyścigi odczytuje się względem wiatru. Najpierw podaj, skąd wiało.',
  'editRaces.setWind': 'Podaj wiatr',
  'editRaces.none': 'W tym rejsie nie znaleziono wyścigu.',
  'editRaces.add': 'Dodaj wyścig',
  'editRaces.moment': 'Moment do przesunięcia',
  'editRaces.addMark': 'Dodaj znak',
  'editRaces.removeMark': 'Usuń znak',
  'editRaces.findMarks': 'Znajdź znaki',
  'editRaces.noMarks': 'Ślad nie pokazuje trasy od tego sygnału.',
  'editRaces.notARace': 'To nie wyścig',
  'editRaces.dropped': 'To nie wyścig ({time})',
  'editRaces.droppedText': 'Czas od {from} do {to} nie liczy się jako wyścig.',
  'editRaces.undo': 'Cofnij zmiany',
  'editStart.title': 'Linia i sygnał',
  'editStart.end': 'Koniec linii',
  'editStart.pin': 'Pin',
  'editStart.boat': 'Komisja',
  'editStart.hint.pin':
    'Ustaw sygnał. Jeśli znasz linię, dotknij mapy tam, gdzie stał pin.',
  'editStart.hint.boat': 'Dotknij mapy tam, gdzie stał statek komisji.',
  'editStart.gun': 'Sygnał',
  'editStart.taken': 'Tu już jest start. Przesuń sygnał na następny wyścig.',

  'error.image_not_saved':
    'Nie zapisano obrazu. Sprawdź, czy Sailtrack może dodawać zdjęcia i czy w telefonie jest miejsce.',
  'error.unknown': 'Coś poszło nie tak. Spróbuj ponownie.',
  'error.unreachable':
    'Serwer jest nieosiągalny. Sprawdź połączenie i spróbuj ponownie.',
  'error.unconfirmed':
    'Odpowiedź nie pochodzi z serwera Sailtrack. Jeśli to publiczne Wi-Fi, najpierw się do niego zaloguj.',
  'error.disk_full':
    'Pamięć telefonu jest pełna. Zwolnij miejsce i spróbuj ponownie.',
  'error.newer_data':
    'W tym telefonie są dane z nowszej wersji Sailtrack. Zaktualizuj aplikację, aby je otworzyć. Nic nie zginęło.',
  'error.file_missing': 'Tego pliku nie ma już w telefonie.',
  'error.empty_track': 'Za mało pozycji, aby utworzyć rejs.',
  'error.invalid_request': 'Serwer tego nie przyjął. Sprawdź wpisane dane.',
  'error.invalid_track': 'Serwer nie przyjął tego śladu.',
  'error.invalid_reset_token':
    'Ten link wygasł lub został już użyty. Poproś o nowy.',
  'error.not_an_image':
    'Ten plik nie jest zdjęciem, które Sailtrack potrafi odczytać.',
  'error.unknown_photo': 'Zdjęcie nie dotarło na serwer. Spróbuj ponownie.',
  'error.provider_not_set_up':
    'Ten serwer nie obsługuje tego sposobu logowania.',
  'error.mail_not_set_up':
    'Ten serwer nie wysyła e-maili. Poproś jego operatora o zresetowanie hasła.',
  'error.unauthorized': 'Zaloguj się, aby to zrobić.',
  'error.account_deleted': 'To konto zostało usunięte.',
  'error.bad_credentials': 'Błędny e-mail lub hasło.',
  'error.bad_provider_token':
    'Nie udało się potwierdzić logowania. Spróbuj ponownie.',
  'error.provider_unreachable':
    'Usługa logowania jest nieosiągalna. Spróbuj później.',
  'error.forbidden': 'Nie masz do tego uprawnień.',
  'error.not_found':
    'Ta treść jest niedostępna. Mogła zostać usunięta lub ukryta.',
  'error.deleted': 'Ta treść została usunięta.',
  'error.email_taken': 'Konto z tym adresem e-mail już istnieje.',
  'error.limit_reached': 'Osiągnięto limit. Najpierw coś usuń.',
  'error.no_room_to_hide':
    'Nie można ukryć tego miejsca, bo nie zmieści się kolejna strefa prywatności. Usuń jedną w Ustawieniach albo zostaw rejs jako prywatny.',
  'error.last_admin':
    'Klub musi mieć co najmniej jednego administratora. Najpierw dodaj kolejnego.',
  'error.registration_closed':
    'Ten wyścig się zakończył, więc zgłoszeń nie można już zmieniać.',
  'error.boat_not_accepted':
    'Jedna z łodzi na liście nie jest już przyjęta do regat.',
  'error.no_results': 'Opublikuj wyniki, aby stały się oficjalne.',
  'error.comments_off': 'Komentarze do tego posta są wyłączone.',
  'error.too_large': 'To za duże dla serwera.',
  'error.too_many_points': 'Ten ślad jest za długi na jeden rejs.',
  'error.rate_limited':
    'Za dużo prób. Odczekaj kilka minut i spróbuj ponownie.',
  'error.busy': 'Serwer jest zajęty. Spróbuj za chwilę.',
  'error.storage_full':
    'Na serwerze zabrakło miejsca. Powiadom jego operatora.',

  'event.noCourse': 'Trasa nie została jeszcze ustawiona.',
  'event.shortened': 'Skrócona na znaku {number}',
  'event.live': 'Wyścig na żywo',
  'event.replay': 'Powtórka',
  'event.results': 'Wyniki',
  'event.link': 'Oglądaj w przeglądarce',
  'event.shareLink': 'Udostępnij link',
  'event.myBoats': 'Moje zgłoszenie',
  'event.register': 'Zgłoś łódź',
  'event.registerAnother': 'Zgłoś kolejną łódź',
  'event.whichBoat': 'Która łódź?',
  'event.noBoats':
    'Najpierw dodaj łódź w Profilu albo poproś armatora o dopisanie do załogi.',
  'event.noBoatLeft': 'Wszystkie Twoje łodzie są już zgłoszone.',
  'event.openProfile': 'Otwórz Profil',
  'event.withdraw': 'Wycofaj',
  'event.withdraw.title': 'Wycofać zgłoszenie łodzi {boat}?',
  'event.withdraw.message':
    'Możesz zgłosić ją ponownie, ale klub będzie musiał znów ją przyjąć.',
  'event.removeTrack': 'Usuń mój ślad',
  'event.removeTrack.title': 'Usunąć Twój ślad z powtórki?',
  'event.removeTrack.message':
    'Nikt nie zobaczy, którędy płynęła łódź {boat}. Miejsce w klasyfikacji i Twój zapisany rejs zostaną. Nie można tego cofnąć.',
  'event.removeTrack.confirm': 'Usuń',
  'event.removeTrack.done': 'Twojego śladu nie ma już w powtórce.',
  'event.officer': 'Komisja regatowa',
  'event.control': 'Prowadzenie wyścigu',
  'event.registrations': 'Zgłoszenia',
  'event.edit': 'Edytuj regaty',
  'event.publish': 'Opublikuj wyniki',
  'event.correct': 'Popraw wyniki',
  'event.cancel': 'Odwołaj regaty',
  'event.cancel.title': 'Odwołać te regaty?',
  'event.cancel.message':
    'Znikną z kalendarza razem ze wszystkimi zgłoszeniami.',
  'event.cancel.keep': 'Zostaw',

  'export.section': 'Twoje dane',
  'export.title': 'Eksport danych',
  'export.about':
    'Jeden plik zip z GPX każdego rejsu, Twoimi zdjęciami i resztą danych konta w formacie JSON. Zawiera też niewysłane rejsy.',
  'export.aboutGuest':
    'Jeden plik zip z GPX każdego rejsu z tego telefonu oraz analizami i ustawieniami w formacie JSON.',
  'export.whole':
    'Ślady są pełne, bez wyciętej strefy prywatności. Uważaj, komu dajesz ten plik.',
  'export.start': 'Eksportuj',
  'export.preparing': 'Przygotowywanie…',
  'export.progress': 'Gotowe: {done, number} z {count, number}',
  'export.packing': 'Pakowanie pliku zip…',
  'export.ready': 'Eksport jest gotowy.',
  'export.missing':
    'Nie znaleziono {count, plural, one {# rejsu lub zdjęcia} few {# rejsów lub zdjęć} many {# rejsów lub zdjęć} other {# rejsu lub zdjęcia}}. Lista braków jest w archiwum, w pliku missing.txt.',
  'export.share': 'Zapisz lub udostępnij',

  'feed.title': 'Tablica',
  'feed.compose': 'Nowy post',
  'feed.search': 'Znajdź żeglarzy',
  'feed.empty': 'Obserwuj żeglarzy, aby widzieć ich rejsy',
  'feed.quiet': 'Żeglarze, których obserwujesz, jeszcze nic nie opublikowali',
  'feed.suggestions': 'Żeglarze, których możesz znać',
  'feed.together':
    '{count, plural, one {# żeglarz} few {# żeglarzy} many {# żeglarzy} other {# żeglarza}} na tym samym akwenie',
  'feed.compare': 'Porównaj',
  'feed.requests.one': '{name} chce Cię obserwować.',
  'feed.requests.several': '{name} i inni chcą Cię obserwować.',
  'feed.requests.open': 'Odpowiedz',

  'gains.noPositions': '{name}: brak pozycji, poza porównaniem.',
  'gains.otherTime':
    '{name}: rejs w innym czasie niż pozostałe, poza porównaniem.',
  'gains.otherWater': '{name}: rejs na innym akwenie, poza porównaniem.',
  'gains.neverTogether':
    'Te łodzie były na tym samym akwenie, ale nie w tym samym czasie, więc nie ma czego porównać.',
  'gains.neverNear':
    'Te łodzie nie żeglowały na tym samym akwenie, więc nie ma czego porównać.',
  'gains.clockOut':
    '{name}: zegar zdaje się {ahead, select, true {spieszyć} other {spóźniać}} o {hours} h względem pozostałych, więc czasy zostały wyrównane.',
  'gains.noWind':
    'Bez halsówki nie da się ustalić wiatru, więc te ślady nie pokazują wyścigów ani prędkości do porównania.',
  'gains.twoWinds':
    'Do tych śladów pasują dwa wiatry, więc na razie nic nie jest porównywane.',
  'gains.noRace': 'Nie znaleziono wyścigu, w którym te łodzie płynęły razem.',
  'gains.gained': '{name} zyskuje {seconds} s {where}: {parts}.',
  'gains.gainedBut':
    '{name} zyskuje {seconds} s {where}: {parts}, ale traci {against}.',
  'gains.gainedOnFleet':
    '{name} {won, select, true {zyskuje} other {traci}} {seconds} s względem środka stawki {where}: {parts}.',
  'gains.gainedOnFleetBut':
    '{name} {won, select, true {zyskuje} other {traci}} {seconds} s względem środka stawki {where}: {parts}, ale {won, select, true {traci} other {zyskuje}} {against}.',
  'gains.level': 'Bez różnicy {where}.',
  'gains.unfinished':
    '{name}: ślad schodzi z trasy po znaku {mark}, więc porównanie kończy się w tym miejscu.',
  'gains.lastLegInDoubt':
    'Na tych śladach nie widać mety, więc ostatni odcinek może być powrotem do portu i nie jest liczony.',
  'gains.on.beat':
    '{number, plural, =0 {na halsówce} =1 {na pierwszej halsówce} =2 {na drugiej halsówce} =3 {na trzeciej halsówce} other {na #. halsówce}}',
  'gains.on.reach':
    '{number, plural, =0 {na półwietrze} =1 {na pierwszym półwietrze} =2 {na drugim półwietrze} =3 {na trzecim półwietrze} other {na #. półwietrze}}',
  'gains.on.run':
    '{number, plural, =0 {na kursie z wiatrem} =1 {na pierwszym kursie z wiatrem} =2 {na drugim kursie z wiatrem} =3 {na trzecim kursie z wiatrem} other {na #. kursie z wiatrem}}',
  'gains.on.race': 'w całym wyścigu',
  'gains.by.speed': '{seconds} s na prędkości',
  'gains.by.manoeuvres':
    '{seconds} s na {kind, select, beat {zwrotach przez sztag} run {zwrotach przez rufę} other {manewrach}}',
  'gains.by.route':
    '{seconds} s na {won, select, true {krótszej} other {dłuższej}} drodze',
  'gains.by.wholeRoute': '{seconds} s na wyborze drogi',
  'gains.by.unknown': 'za mało pozycji, by powiedzieć dlaczego',
  'gains.by.start': '{seconds} s na starcie',
  'gains.by.overstanding':
    '{seconds} s {won, select, true {na layline} other {na przeżeglowaniu layline}}',
  'gains.by.angle':
    '{seconds} s na {higher, select, true {ostrzejszym} other {pełniejszym}} kursie',
  'gains.by.side':
    '{seconds} s na {side, select, left {wyborze lewej strony} right {wyborze prawej strony} other {trzymaniu się bliżej środka}}',
  'gains.by.runSide':
    '{seconds} s na wyborze {side, select, left {lewej} other {prawej}} strony (patrząc pod wiatr)',
  'gains.lineUp':
    'Burta w burtę {pointOfSail, select, upwind {na wiatr} reach {półwiatrem} other {z wiatrem}} przez {durationS}: {parts}.',
  'gains.lineUp.faster': '{name} płynie szybciej o {byKn}',
  'gains.lineUp.higher': '{name} płynie ostrzej o {degrees}°',
  'gains.lineUp.lower': '{name} płynie pełniej o {degrees}°',
  'gains.lineUp.sameSpeed': 'bez wyraźnej różnicy prędkości',
  'gains.lineUp.sameHeight': 'bez wyraźnej różnicy kursu',
  'gains.noLineUp':
    'Te dwie łodzie nie płynęły burta w burtę na jednym halsie dość długo, by porównać ich prędkość.',
  'gains.places': 'Miejsce (na {boats}) przy każdym znaku: {places}.',
  'gains.finishPlace': 'Na mecie, według GPS: około {place}. miejsca.',
  'gains.startFront':
    'W pierwszym rzędzie po starcie, z prędkością {sogKn} w chwili sygnału wobec {fleetKn} stawki.',
  'gains.startBehind':
    'Około {seconds} s za pierwszym rzędem po starcie, z prędkością {sogKn} w chwili sygnału wobec {fleetKn} stawki.',
  'gains.sidePaid':
    '{side, select, left {Lewa} other {Prawa}} strona{kind, select, run { (patrząc pod wiatr)} other {}} była lepsza {where} o około {seconds} s.',
  'finding.distance':
    'Przepłynięto {distanceNm}, z prędkością maksymalną {maxSogKn}.',
  'finding.average': 'Średnio {sogKn} pod żaglami.',
  'finding.tooShort': 'Ten ślad jest za krótki do analizy.',
  'finding.sparse':
    'Przy pozycji zapisanej mniej więcej co {minutes, plural, one {minutę} few {# minuty} many {# minut} other {# minuty}} krótkie odcinki i ich zwroty mogą umknąć, a dystans jest zaniżony.',
  'finding.atRest':
    'Łódź prawie się nie ruszała, więc nie ma czego analizować.',
  'finding.motored':
    'Oznaczone jako silnik lub hol i pominięte w zwrotach, odcinkach i prędkości maksymalnej: {durationS}.',
  'finding.allMotored':
    'Całość oznaczono jako silnik lub hol, więc nie ma zwrotów ani odcinków.',
  'finding.noBeat':
    'Bez halsówki, z której dałoby się ustalić wiatr, ten ślad nie pokazuje zwrotów, odcinków ani VMG.',
  'finding.twoWinds':
    'Do tego śladu pasują dwa kierunki wiatru, więc zwroty, odcinki i VMG nie są pokazane.',
  'finding.noTacks': 'Bez zwrotów przez sztag.',
  'finding.tacks':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez sztag.',
  'finding.tacksCost':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez sztag, ze stratą {cheap, select, true {poniżej} other {około}} {lossM}{count, plural, =1 {} other { średnio na każdym}}.',
  'finding.tacksSomeCost':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez sztag. Zmierzono {measured} z nich: średnia strata {cheap, select, true {poniżej} other {około}} {lossM}.',
  'finding.worstTack': 'Najgorszy, o {turnAt}, kosztował {lossM}.',
  'finding.slowTack':
    'Po jednym z niezmierzonych, o {turnAt}, rozpędzanie trwało {recoveryS}.',
  'finding.quickTacks':
    '{count, plural, one {# szybki zwrot} few {# szybkie zwroty} many {# szybkich zwrotów} other {# szybkiego zwrotu}}, w zbyt małych odstępach, by zmierzyć stratę.',
  'finding.fasterSide':
    'Na wiatr {side, select, port {lewy} other {prawy}} hals był szybszy w {wins} z {pairs} par sąsiednich halsów, średnio {fastKn} wobec {slowKn}. Boczny prąd dałby ten sam efekt.',
  'finding.unevenSides':
    'Na wiatr średnia prędkość jest wyższa na {side, select, port {lewym} other {prawym}} halsie, ale może to wynikać z siły wiatru lub prądu.',
  'finding.evenSides': 'Na wiatr prędkość na obu halsach jest zbliżona.',
  'finding.startLate':
    'Start spóźniony o {seconds} s: w chwili sygnału {distanceM} przed linią, z prędkością {sogKn}.',
  'finding.startOnTime':
    'Na linii równo z sygnałem, w granicach dokładności GPS, z prędkością {sogKn}.',
  'finding.startOver':
    'Około {distanceM} za linią, po stronie trasy, w chwili sygnału.',
  'finding.startBehind': '{distanceM} od linii w chwili sygnału.',
  'finding.race.late':
    'Start spóźniony o {seconds} s: w chwili sygnału {distanceM} przed linią.',
  'finding.race.wentBack':
    'Falstart o {distanceM}. Powrót kosztował około {seconds} s.',
  'finding.race.slowStart':
    'Wolny start: {sogKn} w chwili sygnału wobec {fullKn} po rozpędzeniu. Około {seconds} s.',
  'finding.race.behindFleet':
    'Na starcie około {seconds} s za pierwszą linią jachtów.',
  'finding.race.wrongEnd':
    'Korzystniejszy był koniec linii przy {end, select, pin {pinie} other {komisji}}. Start z dala od niego kosztował {gaveAwayM}, około {seconds} s.',
  'finding.race.overstood':
    'Layline przeciągnięty o {distanceM} na halsówce {nth}: około {seconds} s.',
  'finding.race.wrongSide':
    'Na halsówce {nth} jacht był po {side, select, left {lewej} other {prawej}} stronie, gdy jego wiatr odkręcił o około {degrees}° w {side, select, left {prawo} other {lewo}}. Jeśli tak było na całej trasie, jacht na środku zyskał około {seconds} s.',
  'finding.race.otherSidePaid':
    '{side, select, left {Lewa} other {Prawa}} strona była lepsza {leg, select, beat {na halsówce} run {na kursie z wiatrem} other {na półwietrze}} {nth}. Inna droga kosztowała około {seconds} s.',
  'finding.race.slowTacks':
    'Wolne zwroty przez sztag ({count}): średnio {each} s straty na każdym. Zejście do {good} s dałoby około {seconds} s.',
  'finding.race.slowGybes':
    'Wolne zwroty przez rufę ({count}): średnio {each} s straty na każdym. Zejście do {good} s dałoby około {seconds} s.',
  'finding.race.badTack':
    'Jeden wolny zwrot przez sztag, o {turnAt}, kosztował około {seconds} s więcej niż zwykle.',
  'finding.race.badGybe':
    'Jeden wolny zwrot przez rufę, o {turnAt}, kosztował około {seconds} s więcej niż zwykle.',
  'finding.race.slowRounding':
    'Wolne okrążenie znaku {mark}, ze spadkiem do {minKn}, kosztowało około {seconds} s.',
  'finding.race.penalty':
    '{turns, plural, =1 {Kółko karne} other {Kółka karne (#)}} {leg, select, beat {na halsówce} run {na kursie z wiatrem} other {na półwietrze}} {nth}: około {seconds} s.',
  'finding.race.capsize':
    'Prawdopodobna wywrotka {leg, select, beat {na halsówce} run {na kursie z wiatrem} other {na półwietrze}} {nth} kosztowała około {seconds} s.',
  'finding.race.stop':
    'Zatrzymanie {leg, select, beat {na halsówce} run {na kursie z wiatrem} other {na półwietrze}} {nth}, z {usualKn} do {minKn}, kosztowało około {seconds} s.',
  'finding.race.noCosts':
    'Na tym śladzie nie widać kosztownych błędów.{startSeen, select, true {} other { Start nie jest oceniany: potrzebny jest sygnał i linia albo flota.}}',
  'finding.race.unjudged':
    'Na śladzie nie widać mety. Ostatni odcinek może być powrotem do portu, więc nie jest oceniany.',
  'finding.race.rightSide':
    'Na halsówce {nth} jacht był po {side, select, left {lewej} other {prawej}} stronie, gdy jego wiatr odkręcił o około {degrees}° w tę stronę. Jeśli tak było na całej trasie, zyskał około {seconds} s nad jachtem na środku.',
  'finding.race.sidePaid':
    '{side, select, left {Lewa} other {Prawa}} strona {leg, select, beat {na halsówce} run {na kursie z wiatrem} other {na półwietrze}} {nth} to dobry wybór: była lepsza o około {seconds} s.',
  'finding.race.goodStart':
    'Dobry start: na linii w ciągu {seconds} s od sygnału, z prędkością {sogKn}.',
  'finding.race.frontRow': 'Dobry start, w pierwszej linii.',
  'finding.race.goodTacks':
    'Sprawne zwroty przez sztag: {cheap, select, true {poniżej} other {około}} {seconds} s straty na każdym.',
  'finding.race.goodGybes':
    'Płynne zwroty przez rufę: {cheap, select, true {poniżej} other {około}} {seconds} s straty na każdym.',
  'finding.race.goodRoundings':
    'Czyste okrążenia: jacht utrzymał prędkość na każdym znaku.',
  'finding.race.goodLaylines': 'Dobre layline’y: żaden nie był przeciągnięty.',
  'finding.race.fastestLeg':
    'Najszybszy odcinek: {leg, select, beat {halsówka} run {kurs z wiatrem} other {półwiatr}} {nth}, średnio {sogKn}.',
  'finding.race.places':
    'Wśród {boats} jachtów ze śladem: {first}. miejsce na pierwszym znaku i {last}. na mecie.',
  'finding.practise.start':
    'Wyczucie czasu i odległości: wybrać boję i minąć ją z pełną prędkością równo z końcem odliczania.',
  'finding.practise.lineBias':
    'Ocena linii: stanąć na niej w łopocie i sprawdzić, ku któremu końcowi zwraca się dziób.',
  'finding.practise.layline':
    'Layline’y: wchodzić na nie późno, blisko znaku, gdzie łatwo je ocenić.',
  'finding.practise.side':
    'Wybór strony: śledzić wiatr przed startem, a w razie wątpliwości trzymać się środka.',
  'finding.practise.tacks':
    'Zwroty przez sztag: dziesięć z rzędu, za każdym razem z powrotem do pełnej prędkości.',
  'finding.practise.gybes':
    'Zwroty przez rufę: dziesięć z rzędu, z żaglami pracującymi przez cały czas.',
  'finding.practise.rounding':
    'Okrążanie znaków: przygotować się wcześnie, wchodzić szeroko, wychodzić ciasno.',
  'finding.practise.penalty':
    'Unikanie fauli: wcześnie planować mijanki i znaki oraz ćwiczyć szybkie kółka.',
  'finding.practise.capsize':
    'Prowadzenie jachtu płasko w szkwałach i zwrotach oraz szybkie stawianie go po wywrotce.',
  'finding.practise.stop':
    'Ponowne rozpędzanie: odpaść, poluzować żagle i nabrać prędkości przed ostrzeniem.',
  'finding.practise.speed': 'Prędkość obok innego jachtu.',
  'finding.race.stayedOver':
    'Falstart o około {distanceM}, a na śladzie nie widać powrotu.',
  'finding.wind.entered': 'Wiatr z {fromDeg}, wpisany ręcznie.',
  'finding.wind.instruments': 'Wiatr średnio z {fromDeg}, według przyrządów.',
  'finding.wind.fleet': 'Wiatr z około {fromDeg}, oszacowany ze śladów floty.',
  'finding.wind.track': 'Wiatr z około {fromDeg}, oszacowany ze śladu.',
  'finding.windTrend':
    'Skręcił o około {degrees}° w {direction, select, left {lewo} other {prawo}}, z {firstDeg} na {lastDeg}, {oscillated, select, true {oscylując po drodze} other {bez wyraźnych oscylacji}}.',
  'finding.windWandered':
    'Wędrował mniej więcej między {leftDeg} a {rightDeg}{oscillated, select, true {, oscylując po drodze} other {}}.',
  'finding.windHeld':
    '{oscillated, select, true {Oscylował, bez wyraźnego trendu.} other {Bez wyraźnego trendu ani oscylacji.}}',
  'finding.windShifted':
    'Skręcił o około {degrees}° w {direction, select, left {lewo} other {prawo}} ok. {shiftAt} i tak został do końca tej halsówki.',
  'finding.windVariable':
    'Był bardzo zmienny, więc jedna liczba niewiele mówi.',
  'finding.shift':
    'Najostrzejsza pojedyncza odkrętka przyszła o {shiftAt}: około {degrees}° w {direction, select, left {lewo} other {prawo}}, {effect, select, lift {korzystna} other {niekorzystna}}.',
  'finding.breezeEntered': 'Siła wiatru {meanWindKn}, wpisana ręcznie.',
  'finding.breezeMeasured':
    'Siła wiatru średnio {meanWindKn}, według przyrządów.',
  'finding.breezeTrend':
    '{built, select, true {Wzrosła} other {Spadła}} z około {firstWindKn} do {lastWindKn}.',
  'finding.current':
    'Prąd około {setKn} znosił w kierunku {towardsDeg}, według logu i kompasu.',
  'finding.gybes':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez rufę.',
  'finding.gybesCost':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez rufę, ze stratą {cheap, select, true {poniżej} other {około}} {lossM}{count, plural, =1 {} other { średnio na każdym}}.',
  'finding.gybesSomeCost':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}} przez rufę. Zmierzono {measured} z nich: średnia strata {cheap, select, true {poniżej} other {około}} {lossM}.',
  'finding.tackingAngle':
    'Na halsówce średnio {degrees}° między halsami, prędkość na wiatr {vmgKn}.',

  'format.knots': 'kn',
  'format.nauticalMiles': 'Mm',
  'format.kilometresPerHour': 'km/h',
  'format.kilometres': 'km',
  'format.milesPerHour': 'mph',
  'format.miles': 'mi',
  'format.metres': '{value} m',
  'format.seconds': '{seconds} s',
  'format.minutes': '{minutes} min',
  'format.hoursMinutes': '{hours} h {minutes} min',
  'format.daysHours': '{days} d {hours} h',
  'format.localTime': '{time} czasu lokalnego',

  'forms.required': 'Wypełnij to pole.',
  'forms.tooShort':
    'Wpisz co najmniej {min, plural, one {# znak} few {# znaki} many {# znaków} other {# znaku}}.',
  'forms.tooLong':
    'Wpisz najwyżej {max, plural, one {# znak} few {# znaki} many {# znaków} other {# znaku}}.',
  'forms.notEmail': 'Wpisz poprawny adres e-mail.',
  'forms.notNumber': 'Wpisz liczbę.',
  'forms.tooSmall': 'Wpisz co najmniej {min, number}.',
  'forms.tooLarge': 'Wpisz najwyżej {max, number}.',
  'forms.discard.title': 'Odrzucić zmiany?',
  'forms.discard.confirm': 'Odrzuć',
  'forms.discard.cancel': 'Edytuj dalej',

  'gps.recordingTitle': 'Nagrywanie rejsu',
  'gps.recordingText': 'Nagrywanie trwa także przy zablokowanym ekranie.',
  'gps.watchingTitle': 'Pokazywanie Twojej pozycji',
  'gps.watchingText': 'Nic nie jest nagrywane.',

  'hud.cog': 'COG',
  'hud.sog': 'SOG',
  'hud.trip': 'Dystans',

  'live.chart': 'Flota',
  'live.reconnecting': 'Utracono połączenie. Ponowne łączenie…',
  'live.none.scheduled':
    'Relacja z wyścigu jeszcze się nie zaczęła. Łodzie pojawią się tu same.',
  'live.none.live': 'Żadna łódź jeszcze nie dołączyła. Pojawią się tu same.',
  'live.none.finished': 'W tym wyścigu nie śledzono żadnej łodzi.',
  'live.toGun': 'Start za {time}',
  'live.silentBoat': '{sailNumber}, brak sygnału',

  'company.compare': 'Porównanie',
  'company.comparing':
    'Porównywanie: {count, plural, one {# łódź} few {# łodzie} many {# łodzi} other {# łodzi}}',
  'company.myBoat': 'Moja łódź',
  'company.one': 'Na tej samej wodzie: {first}',
  'company.two': 'Na tej samej wodzie: {first} i {second}',
  'company.more':
    'Na tej samej wodzie: {first}, {second} i {count, plural, one {# inna łódź} few {# inne łodzie} many {# innych łodzi} other {# innej łodzi}}',

  'compare.none': 'Brak śladów do porównania.',
  'compare.alone': 'Brak innej łodzi do porównania.',
  'compare.loading': 'Otwieranie śladów',
  'compare.unreached':
    '{count, plural, one {Pominięto # ślad, którego nie udało się otworzyć.} few {Pominięto # ślady, których nie udało się otworzyć.} many {Pominięto # śladów, których nie udało się otworzyć.} other {Pominięto # śladu, którego nie udało się otworzyć.}}',
  'compare.withdrawn':
    '{count, plural, one {# ślad nie jest już dostępny.} few {# ślady nie są już dostępne.} many {# śladów nie jest już dostępnych.} other {# śladu nie jest już dostępne.}}',
  'compare.boat': 'Łódź',
  'compare.rival': 'W porównaniu z',
  'compare.versus': 'vs',
  'compare.placed': 'Miejsce {place} z {count}, według GPS',
  'compare.middle': 'Środek stawki',
  'compare.raceTime': 'Od startu',
  'compare.toGun': 'Do sygnału',
  'compare.ahead': 'Przewaga',
  'compare.behind': 'Strata',
  'compare.gap': 'Różnica',
  'compare.rate': 'Tempo powtórki: {rate}×',
  'compare.inSeconds': 'zysk w sekundach',
  'compare.fleet': 'Stawka',
  'compare.speed': 'Prędkość',
  'compare.route': 'Droga',
  'compare.manoeuvres': 'Manewry',
  'compare.total': 'Razem',
  'compare.legs': 'Odcinek po odcinku',
  'compare.inFleet': 'W stawce {count} łodzi',
  'compare.sideBySide': 'Burta w burtę',
  'compare.pickRival':
    'Porównaj z jedną łodzią, aby zobaczyć, która płynęła szybciej, a która ostrzej.',
  'compare.order': 'Na wodzie',
  'compare.boats': 'Łodzie',
  'compare.followHint': 'Dotknij łodzi, aby ją śledzić',
  'compare.showBoats': 'Pokaż wszystkie ({count})',
  'compare.offCourse': 'Poza trasą',
  'compare.method':
    'Droga obejmuje start. Sygnał startu, znaki i koszt manewru wynikają ze śladów wszystkich łodzi, więc mogą się różnić od analizy jednej łodzi.',

  'otherBoats.title': 'Porównaj łodzie',
  'otherBoats.hint': 'Cudze ślady, z plików',
  'otherBoats.empty':
    'Wybierz naraz po jednym pliku dla każdej łodzi, aby zobaczyć, kto i gdzie zyskał. Cudze łodzie zostają na tym urządzeniu, poza Twoim sezonem i tablicą.',
  'otherBoats.pick': 'Wybierz pliki',
  'otherBoats.count':
    '{count, plural, one {# łódź} few {# łodzie} many {# łodzi} other {# łodzi}}',
  'otherBoats.withMine': 'Z Twoim rejsem',
  'otherBoats.edit': 'Nazwij lub usuń łodzie',
  'otherBoats.name': 'Łódź {number}',
  'otherBoats.menu': 'Więcej opcji: {name}',
  'otherBoats.claim': 'To moja łódź',
  'otherBoats.claimed': 'Jest teraz wśród Twoich rejsów.',
  'otherBoats.deleteAll': 'Usuń te łodzie',
  'otherBoats.delete.title':
    '{count, plural, one {Usunąć tę łódź?} few {Usunąć te # łodzie?} many {Usunąć te # łodzi?} other {Usunąć # łodzi?}}',
  'otherBoats.delete.message':
    'Ślady znikną z tego urządzenia. Twoje rejsy zostaną.',

  'location.unasked':
    'Sailtrack potrzebuje Twojej lokalizacji, aby śledzić łódź.',
  'location.refused':
    'Sailtrack nie ma dostępu do lokalizacji, więc nie może śledzić łodzi. Zezwól na to w Ustawieniach.',
  'location.refusedInBrowser':
    'Przeglądarka blokuje lokalizację, więc Sailtrack nie może śledzić łodzi. Zezwól na nią w ustawieniach witryny.',
  'location.approximate':
    'Przybliżona lokalizacja nie wystarczy, aby pokazać zwrot. Włącz dokładną lokalizację w Ustawieniach.',
  'location.switchedOff':
    'Lokalizacja w telefonie jest wyłączona, więc Sailtrack nie może śledzić łodzi. Włącz ją w Ustawieniach.',
  'location.failed': 'GPS się nie uruchomił.',
  'location.allow': 'Zezwól na lokalizację',
  'location.openSettings': 'Otwórz Ustawienia',

  'map.name': 'Mapa',
  'map.unavailableOffline': 'Mapa niedostępna offline',
  'map.unavailable': 'Mapa niedostępna: serwer nie odpowiada',
  'map.scale': 'Skala: {length}',

  'navigation.sail': 'Rejs',
  'navigation.chart': 'Mapa',
  'navigation.feed': 'Tablica',
  'navigation.clubs': 'Kluby',
  'navigation.profile': 'Profil',
  'navigation.crashed':
    'Nie udało się wyświetlić tego ekranu. Twoje rejsy są bezpieczne.',
  'navigation.openElsewhere':
    'Sailtrack jest otwarty w innej karcie tej przeglądarki.',
  'navigation.useHere': 'Użyj tutaj',

  'notForNavigation.title': 'Nie do celów nawigacyjnych',
  'notForNavigation.body':
    'Sailtrack nie zastępuje oficjalnych map ani urządzeń nawigacyjnych. Mapa może być błędna lub nieaktualna, a telefon może zgubić pozycję lub się rozładować. Za łódź i załogę zawsze odpowiada skipper.',

  'photoField.photo': 'Zdjęcie',
  'photoField.add': 'Dodaj zdjęcie',
  'photoField.change': 'Zmień zdjęcie',
  'photoField.remove': 'Usuń zdjęcie',

  'photos.covered': 'Dotknij, aby pokazać zdjęcie',
  'photos.missing': 'Nie udało się wczytać zdjęcia',

  'photoViewer.title': 'Zdjęcie',
  'photoViewer.previous': 'Poprzednie zdjęcie',
  'photoViewer.next': 'Następne zdjęcie',

  'pickStretch.hint': 'Przeciągnij dowolny koniec po wykresie prędkości.',
  'pickStretch.from': 'Od',
  'pickStretch.to': 'Do',

  'posts.type.photo': 'Zdjęcie',
  'posts.type.training': 'Trening',
  'posts.type.race': 'Wyścig',
  'posts.justNow': 'przed chwilą',
  'posts.minutesAgo': '{minutes} min temu',
  'posts.hoursAgo': '{hours} godz. temu',
  'posts.daysAgo':
    '{days, plural, one {# dzień temu} few {# dni temu} many {# dni temu} other {# dnia temu}}',
  'posts.menu': 'Więcej opcji tego posta',
  'posts.menuTitle': 'Post: {name}',
  'posts.photo': 'Zdjęcie {number} z {count}',
  'posts.more': 'Czytaj dalej',
  'posts.audience.private': 'Tylko Ty',
  'posts.audience.followers': 'Obserwujący',
  'posts.delete.title': 'Usunąć ten post?',
  'posts.delete.keepsSail': 'Sam rejs zostanie zachowany.',
  'posts.cheer': 'Bij brawo',
  'posts.cheered': 'Brawo!',
  'posts.cheers':
    '{count, plural, one {# brawo} few {# brawa} many {# braw} other {# brawa}}',
  'posts.comments':
    '{count, plural, =0 {Skomentuj} one {# komentarz} few {# komentarze} many {# komentarzy} other {# komentarza}}',
  'posts.comments.turnOff': 'Wyłącz komentarze',
  'posts.comments.turnOn': 'Włącz komentarze',
  'comments.title': 'Komentarze',
  'comments.empty': 'Nie ma jeszcze komentarzy.',
  'comments.empty.sail':
    'Nie ma jeszcze komentarzy. Aby zapytać o konkretny moment, otwórz rejs i skomentuj go tam.',
  'comments.earlier': 'Pokaż wcześniejsze komentarze',
  'comments.write': 'Napisz komentarz',
  'comments.send': 'Wyślij',
  'comments.all': 'Wszystkie',
  'comments.pin': 'Skomentuj moment {time}',
  'comments.pinnedTo': 'Przypięty do {time}',
  'comments.unpin': 'Usuń przypięcie',
  'comments.show': 'Pokaż {time} na śladzie',
  'comments.menu': 'Komentarz: {name}',
  'comments.delete': 'Usunąć ten komentarz?',
  'cheerers.title': 'Brawa',
  'cheerers.empty': 'Nie ma jeszcze braw.',
  'inbox.title': 'Powiadomienia',
  'inbox.bell':
    '{count, plural, =0 {Powiadomienia} other {Powiadomienia, nowe: #}}',
  'inbox.new': 'Nowe',
  'inbox.earlier': 'Wcześniejsze',
  'inbox.decline': 'Odrzuć',
  'inbox.empty': 'Tu pojawią się brawa, komentarze i nowi obserwujący.',
  'inbox.settings': 'Wybór powiadomień',
  'inbox.settings.hint': 'To, co wyłączysz, nie trafi na listę ani na telefon.',
  'inbox.kind.cheer': 'Brawa',
  'inbox.kind.comment': 'Komentarze',
  'inbox.kind.follow': 'Nowi obserwujący',
  'inbox.kind.request': 'Prośby o obserwowanie',
  'inbox.kind.crew': 'Dodanie do załogi',
  'inbox.kind.entry': 'Przyjęte i odrzucone zgłoszenia',
  'inbox.kind.results': 'Opublikowane wyniki',
  'inbox.kind.nearby': 'Kto był na tej samej wodzie',

  'privacy.section': 'Prywatność',
  'privacy.zone': 'Strefa prywatności',
  'privacy.zones': 'Strefy prywatności',
  'privacy.count':
    '{count, plural, =0 {Brak} one {# strefa} few {# strefy} many {# stref} other {# strefy}}',
  'privacy.home': 'Port macierzysty',
  'privacy.add': 'Dodaj strefę',
  'privacy.name': 'Nazwa',
  'privacy.about':
    'Miej strefę wszędzie tam, gdzie stoi Twój jacht, najwyżej {max}. Tylko Ty widzisz tę listę.',
  'privacy.full':
    'Osiągnięto limit stref: {max}. Usuń jedną, aby dodać kolejną.',
  'privacy.zoomIn': 'Dotknij w pobliżu swojego portu, aby go przybliżyć.',
  'privacy.unplaced': 'Najpierw umieść strefę na mapie.',
  'privacy.unseen':
    'Sprawdź na mapie, czy okrąg obejmuje Twoje miejsce postoju, i zapisz ponownie.',
  'privacy.zone.hint':
    'Ukrywają miejsce postoju jachtu we wszystkim, co udostępniasz',
  'privacy.zone.none': 'Brak',
  'privacy.approval': 'Zatwierdzaj obserwujących',
  'privacy.approval.hint': 'Aby Cię obserwować, trzeba poprosić o zgodę.',
  'privacy.matching': 'Znajduj inne jachty na moim akwenie',
  'privacy.matching.hint':
    'Osoby, które też to włączą, zobaczą Twoje publiczne rejsy z tego samego miejsca i czasu co ich własne, a Ty zobaczysz ich rejsy.',
  'privacy.chart': 'Mapa strefy prywatności',
  'privacy.centre': 'Środek strefy',
  'privacy.pick': 'Dotknij mapy tam, gdzie cumujesz, aby ustawić strefę.',
  'privacy.fromSail': 'Ustaw na początku ostatniego rejsu',
  'privacy.fromGps': 'Ustaw tu, gdzie jestem',
  'privacy.radius': 'Promień',
  'privacy.smaller': 'Mniejsza strefa',
  'privacy.larger': 'Większa strefa',
  'privacy.preview':
    'Dotknij, aby przesunąć strefę. Kropkowane części widzisz tylko Ty.',
  'privacy.explanation':
    'Nikt inny nie widzi Twoich śladów w strefie, ani starych, ani nowych. Cięcie wypada nieco poza okręgiem i jest przesunięte, aby urwane końce nie wskazywały, gdzie cumujesz.',
  'privacy.moved.title': 'Co z poprzednim miejscem?',
  'privacy.moved.keep': 'Nadal ukrywaj',
  'privacy.moved.keep.hint': 'Stanie się osobną strefą.',
  'privacy.moved.show': 'Przestań ukrywać',
  'privacy.moved.name': '{name} (dawniej)',
  'privacy.remove': 'Usuń strefę',
  'privacy.remove.title': 'Usunąć strefę „{name}”?',
  'privacy.remove.message':
    'Każdy udostępniony rejs pokaże tam swój dokładny ślad.',
  'privacy.remove.confirm': 'Usuń',

  'privacyStatus.title': 'Co widzą inni',
  'privacyStatus.empty':
    'Nic nie czeka. Serwer ma wszystkie Twoje zmiany prywatności.',
  'privacyStatus.waiting': 'Jeszcze nie obowiązuje',
  'privacyStatus.change.block': 'Zablokowanie',
  'privacyStatus.change.unblock': 'Odblokowanie',
  'privacyStatus.change.approve': 'Zatwierdzenie obserwującego',
  'privacyStatus.change.remove': 'Usunięcie obserwującego',
  'privacyStatus.change.approval': 'Zmiana zatwierdzania nowych obserwujących',
  'privacyStatus.change.matching': 'Zmiana znajdowania innych jachtów',
  'privacyStatus.change.zone': 'Ustawienie strefy prywatności',
  'privacyStatus.change.zoneDeletion': 'Usunięcie strefy prywatności',
  'privacyStatus.change.visibility': 'Zmiana, kto widzi rejs',
  'privacyStatus.change.trim': 'Przycięcie rejsu',
  'privacyStatus.change.sailDeletion': 'Usunięcie rejsu',
  'privacyStatus.change.postVisibility': 'Zmiana, kto widzi post',
  'privacyStatus.change.postDeletion': 'Usunięcie posta',
  'privacyStatus.held': 'Ukryte po przywróceniu kopii',
  'privacyStatus.held.body':
    'Serwer wrócił do stanu z {backedUpAt}. To, co później ukryto, usunięto lub zablokowano, mogło wrócić. Przejrzyj poniższe, a potem znów pokaż konto.',
  'privacyStatus.raceTracks': 'Ślady z wyścigów',
  'privacyStatus.settings': 'Strefy prywatności i blokady',
  'privacyStatus.release': 'Znów pokaż moje konto',
  'privacyStatus.release.blocked':
    'Poniższe zmiany muszą najpierw dotrzeć do serwera.',
  'privacyStatus.release.title': 'Czy wszystko jest przejrzane?',
  'privacyStatus.release.message':
    'Inni zobaczą Twoje rejsy, posty i ślady z wyścigów według obecnych ustawień.',
  'privacyStatus.release.confirm': 'Pokaż',

  'profile.edit': 'Edytuj profil',
  'profile.name': 'Imię i nazwisko',
  'profile.name.hint': 'Inni żeglarze widzą Twoje imię, nazwisko i zdjęcie.',
  'profile.noBoats': 'Dodaj swoją łódź, aby mieć załogę i checklistę.',
  'profile.noPosts': 'Udostępnij zdjęcie, trening lub wyścig.',
  'profile.post': 'Napisz post',

  'push.channel': 'Przypomnienia i nowości',
  'push.eventSoon': 'Start o {time}.',
  'push.accepted': 'Zgłoszenie łodzi {boat} zostało przyjęte.',
  'push.follower': '{name} zaczyna Cię obserwować',
  'push.declined': 'Zgłoszenie łodzi {boat} zostało odrzucone.',
  'push.results': 'Wyniki zostały opublikowane.',
  'push.cheer':
    '{others, plural, =0 {{name} bije Ci brawo} one {{name} i # inna osoba biją Ci brawo} few {{name} i # inne osoby biją Ci brawo} many {{name} i # innych osób biją Ci brawo} other {{name} i # innej osoby biją Ci brawo}}',
  'push.comment': '{name} komentuje',
  'push.request': '{name} chce Cię obserwować',
  'push.crew': '{name} dodaje Cię do załogi',
  'push.nearby': 'Na tej samej wodzie: {name}',

  'race.status.scheduled': 'W planie',
  'race.status.live': 'Na żywo',
  'race.status.finished': 'Zakończone',
  'race.status.official': 'Oficjalne',
  'race.registration.pending': 'Czeka na przyjęcie',
  'race.registration.accepted': 'Przyjęte',
  'race.registration.withdrawn': 'Wycofane',
  'race.code.DNF': 'Nie ukończyła',
  'race.code.DNS': 'Nie wystartowała',
  'race.code.OCS': 'Falstart',
  'race.event': 'Regaty',
  'race.noEvent': 'Bez regat',
  'race.course': 'Trasa',
  'race.start': 'Start',
  'race.finish': 'Meta',
  'race.onTheWater': 'Kolejność na wodzie, bez przelicznika',
  'race.official': 'Oficjalne wyniki',
  'race.noSignal': 'Brak sygnału',
  'race.positionPrivate': 'Pozycja ukryta',
  'race.retired': 'Wycofana',
  'race.finished': 'Na mecie',
  'race.toMark': 'Do znaku {number}',
  'race.toFinish': 'Do mety',
  'race.unnumbered': 'Bez numeru na żaglu',
  'race.formerEntry': 'Były uczestnik',
  'race.banner.sending': 'Wysyłanie pozycji: {event}',
  'race.banner.connecting':
    'Łączenie: {event}. Pozycje zostaną wysłane, gdy telefon złapie zasięg.',
  'race.banner.boatInUse':
    'Pozycję tej łodzi wysyła inny telefon. Ten go zastąpi, gdy tamten zamilknie.',
  'race.banner.privacyPending':
    '{event}: nic nie jest wysyłane, dopóki zmiana prywatności nie dotrze na serwer.',
  'race.banner.heldBack':
    '{event}: możesz być blisko miejsca postoju, więc pozycja zostanie wysłana, gdy popłyniesz dalej.',
  'race.banner.paused':
    '{event}: podczas pauzy w nagrywaniu nic nie jest wysyłane.',
  'race.berth.hidden': 'Nowa strefa prywatności ukrywa miejsce postoju jachtu.',
  'race.berth.show': 'Pokaż',
  'race.berth.title': 'Pokazać to miejsce?',
  'race.berth.message':
    'Strefa zostanie usunięta. Każda zalogowana osoba zobaczy dokładnie to miejsce, na żywo i w powtórce.',
  'race.leave': 'Opuść wyścig',
  'race.retire': 'Wycofaj się',
  'race.retire.hint':
    'Łódź spada na koniec klasyfikacji. Nagrywanie trwa dalej.',
  'race.stopSending': 'Tylko przestań wysyłać',
  'race.stopSending.hint':
    'Wysyłanie może przejąć inny telefon na pokładzie. Nagrywanie trwa dalej.',
  'race.retire.untold':
    'Wysyłanie zatrzymano, ale serwer jest nieosiągalny. Zgłoś wycofanie komisji regatowej.',
  'race.join': 'Dołącz jako łódź',
  'race.join.which': 'Na której łodzi płyniesz?',
  'race.join.title': 'Wysyłać Twoją pozycję?',
  'race.join.message':
    'Rozpocznie się nagrywanie, a Twoja pozycja będzie wysyłana co 5 sekund. Każda zalogowana osoba zobaczy łódź na żywo i w powtórce, niezależnie od widoczności rejsu.',
  'race.join.messageInZone':
    'Rozpocznie się nagrywanie, a Twoja pozycja będzie wysyłana co 5 sekund. Każda zalogowana osoba zobaczy łódź na żywo i w powtórce, niezależnie od widoczności rejsu.\n\nCzęść trasy leży w Twojej strefie prywatności. Łódź ma tam status „pozycja ukryta”, ale inni nadal widzą, kiedy okrąża znak lub mija metę.',
  'race.join.confirm': 'Dołącz',
  'race.join.noLocation':
    'Aby dołączyć do wyścigu, Sailtrack potrzebuje dokładnej lokalizacji. Zezwól na nią w karcie Rejs.',
  'race.join.unsaved':
    'Najpierw zapisz lub odrzuć ostatnie nagranie w karcie Rejs.',
  'race.behind': 'strata {distance}',

  'record.record': 'Nagrywaj',
  'record.promise': 'Działa przy zablokowanym ekranie i bez zasięgu.',
  'record.promiseInBrowser': 'W przeglądarce trzymaj tę kartę na wierzchu.',
  'record.why.title': 'Sailtrack potrzebuje Twojej lokalizacji',
  'record.why.message':
    'Rysuje Twój ślad z GPS, od „Nagrywaj” do „Stop”, także przy zablokowanym ekranie. Rejs jest prywatny, dopóki go nie udostępnisz.',
  'record.why.confirm': 'Dalej',
  'record.pause': 'Pauza',
  'record.resume': 'Wznów',
  'record.stop': 'Stop',
  'record.time': 'Czas',
  'record.distance': 'Dystans',
  'record.sog': 'Prędkość (SOG)',
  'record.cog': 'Kurs (COG)',
  'record.trackSoFar': 'Twój dotychczasowy ślad',
  'record.waitingForGps': 'Oczekiwanie na GPS. Potrzebuje odsłoniętego nieba.',
  'record.interrupted':
    'Telefon zamknął Sailtrack podczas nagrywania. Dotychczasowy ślad jest bezpieczny: wznów go albo zatrzymaj i zapisz.',
  'record.keptForAccount':
    'To nagranie zostaje w telefonie. Aby je zapisać, zaloguj się na konto, na którym je rozpoczęto.',
  'record.gps.searching': 'Brak sygnału GPS',
  'record.gps.poor': 'Za słaby sygnał GPS',
  'record.gps.accuracy': 'GPS ±{accuracy}',
  'record.mySails': 'Moje rejsy',
  'record.empty':
    'Nie ma jeszcze rejsów. Nagraj pierwszy albo przenieś ślad z innego urządzenia.',
  'record.trySample': 'Zobacz przykładowy rejs',
  'record.sample': 'Symulowany przykład',
  'record.import': 'Importuj ślad',
  'import.reading': 'Odczyt pliku {name}: {share, number, percent}',
  'import.analysing': 'Analiza pliku {name}',
  'import.failed': 'Nie udało się zaimportować pliku {name}',
  'import.added':
    'Zaimportowano {count, plural, one {# rejs} few {# rejsy} many {# rejsów} other {# rejsu}}.',
  'import.addedAndTrimmed':
    'Zaimportowano {count, plural, one {# rejs} few {# rejsy} many {# rejsów} other {# rejsu}}. Odcięto przejazd drogą; przywrócisz go przyciskiem Edytuj.',
  'import.skipped':
    '{count, plural, one {Pominięto # plik} few {Pominięto # pliki} many {Pominięto # plików} other {Pominięto # pliku}}',
  'import.clock.question': 'Kiedy zaczął się ten rejs, według czasu lokalnego?',
  'import.clock.noZone.other':
    'Plik nie podaje strefy czasowej. Godziny są lokalne.',
  'import.clock.noZone.written': 'Godziny są w UTC.',
  'import.clock.rollover.other': 'Stary GPS może spóźniać się o 1024 tygodnie.',
  'import.clock.rollover.written': 'Tak jak w pliku.',
  'import.clock.unset': 'Ten plik nie ma prawdziwej daty',
  'import.clock.unset.why':
    'Zegar urządzenia nie był ustawiony. Podaj, kiedy zaczął się rejs, a reszta się dopasuje.',
  'import.clock.unset.give': 'Podaj datę',
  'import.known':
    '{count, plural, one {Masz już ten rejs.} few {Masz już te # rejsy.} many {Masz już tych # rejsów.} other {Masz już te rejsy.}}',
  'import.unreadable': 'Nie udało się go otworzyć.',
  'import.mine.question': 'Która łódź jest Twoja?',
  'import.mine.none': 'Żadna',
  'import.mine.hint':
    'Cudze łodzie zostają na tym urządzeniu, poza Twoim sezonem i tablicą.',
  'setClock.title': 'Początek rejsu',
  'setClock.hint':
    'Podaj datę i godzinę początku śladu według czasu w miejscu rejsu. Wszystkie inne godziny przesuną się razem z nią.',
  'setClock.time': 'Czas lokalny',
  'setClock.time.hint': 'Np. 14:05 lub, co do sekundy, 14:05:30.',
  'setClock.rollover': 'Stary GPS może spóźniać się o 1024 tygodnie.',
  'setClock.rollover.add': 'Dodaj je',
  'setClock.future': 'Ta chwila jeszcze nie nadeszła.',
  'setClock.section': 'Zegar',
  'setClock.row': 'Popraw datę lub godzinę',
  'setClock.begins': 'Początek śladu: {time}',

  'recording.recording': 'Nagrywanie',
  'recording.paused': 'Pauza',
  'recording.stopped': 'Niezapisany',
  'recording.strip':
    '{status}. Kurs {course}, prędkość {speed}, dystans {distance}.',
  'recording.diskFull':
    'Pamięć telefonu jest pełna. To, co nagrano, jest bezpieczne, ale zwolnij miejsce teraz, bo reszta może przepaść.',
  'recording.writeFailed':
    'Sailtrack nie może zapisywać w pamięci telefonu. To, co nagrano, jest bezpieczne, ale reszta może przepaść po zamknięciu aplikacji.',

  'registrations.none': 'Nie zgłoszono jeszcze żadnej łodzi.',
  'registrations.refresh': 'Sprawdź ponownie',
  'registrations.accept': 'Przyjmij łódź {boat}',
  'registrations.decline': 'Odrzuć łódź {boat}',
  'registrations.acceptAll':
    'Przyjmij {count, plural, one {# oczekującą łódź} few {# oczekujące łodzie} many {# oczekujących łodzi} other {# oczekującej łodzi}}',

  'replay.chart': 'Mapa powtórki',
  'replay.time': 'Czas',
  'replay.play': 'Odtwórz',
  'replay.pause': 'Pauza',
  'replay.rate': 'Tempo powtórki',
  'replay.earlier': '{name}: wcześniej',
  'replay.later': '{name}: później',
  'replay.showAll': 'Pokaż całą trasę',

  'report.title.post': 'Zgłoś post',
  'report.title.comment': 'Zgłoś komentarz',
  'report.title.sailor': 'Zgłoś żeglarza',
  'report.explanation':
    'Zgłoszenie trafi do operatora tego serwera. {name} nie dowie się, kto je wysłał.',
  'report.reason': 'Co jest nie tak?',
  'report.reason.spam': 'Spam lub reklama',
  'report.reason.abuse': 'Obelgi lub nękanie',
  'report.reason.unsuitable': 'Treści nieprzyzwoite lub brutalne',
  'report.reason.privacy': 'Narusza czyjąś prywatność',
  'report.reason.other': 'Coś innego',
  'report.reason.missing': 'Wybierz powód.',
  'report.note': 'Dodatkowe uwagi',
  'report.submit': 'Wyślij zgłoszenie',
  'report.sent': 'Dziękujemy. Zgłoszenie zostało wysłane.',

  'results.none': 'Nie opublikowano jeszcze wyników.',
  'results.seeStandings': 'Zobacz klasyfikację',

  'sail.nothingVisible': 'Ten rejs nie ma śladu do pokazania.',
  'sail.allHidden':
    'Ten rejs leży w całości w strefie prywatności, więc jego ślad i liczby nie są pokazywane.',
  'sail.delete.title': 'Usunąć ten rejs?',
  'sail.delete.message':
    'Rejs „{title}” i jego posty znikną na zawsze ze wszystkich Twoich urządzeń.',
  'sail.distance': 'Dystans',
  'sail.duration': 'Czas',
  'sail.topSpeed': 'V maks.',
  'sail.tacks': 'Zwroty',
  'sail.port': 'Lewy',
  'sail.starboard': 'Prawy',
  'sail.clock': 'Godzina',
  'sail.sog': 'SOG',
  'sail.cog': 'COG',
  'sail.vmg': 'VMG',
  'sailRaces.race': 'Wyścig {number}',
  'sailRaces.leg':
    '{kind, select, beat {Halsówka} run {Pełny} other {Półwiatr}} {number}',
  'sailRaces.mark': 'Znak {number}',
  'sailRaces.start': 'Start',
  'sailRaces.finish': 'Meta',
  'windPlate.from': 'Wiatr {direction}',
  'windPlate.about': 'Wiatr ok. {direction}',
  'windPlate.windUp': 'Wiatr u góry',
  'windPlate.northUp': 'Północ u góry',

  'sailDetail.title': 'Rejs',
  'sailDetail.chart': 'Mapa rejsu',
  'sailDetail.replay': 'Powtórka',
  'sailDetail.enlarge': 'Powiększ mapę',
  'sailDetail.shrink': 'Zmniejsz mapę',
  'sailDetail.showAll': 'Pokaż znów całość',
  'sailDetail.key': 'Legenda i kolory',
  'sailDetail.key.boat': 'Jacht o wskazanej godzinie',
  'sailDetail.key.wind': 'Wiatr. Dotknij, by u góry był wiatr lub północ',
  'sailDetail.key.shift': 'Odkrętka',
  'sailDetail.key.line': 'Linia startu',
  'sailDetail.key.mark': 'Znak, w miejscu okrążenia',
  'sailDetail.key.behind': 'Reszta śladu',
  'sailDetail.key.idle': 'Zwrot, postój lub silnik',
  'sailDetail.key.highlight': 'Wybrany fragment',
  'sailDetail.key.comment': 'Komentarz',
  'sailDetail.key.hidden': 'Ukryte przed innymi',
  'sailDetail.colours': 'Kolory śladu',
  'sailDetail.colours.side': 'Wg halsu',
  'sailDetail.colours.speed': 'Wg prędkości',
  'sailDetail.races': 'Wyścigi',
  'sailDetail.day': 'Dzień',
  'sailDetail.verdict': 'Werdykt',
  'sailDetail.wind': 'Wiatr',
  'sailDetail.analysis': 'Analiza',
  'sailDetail.stretch': 'Zakres danych',
  'sailDetail.stretch.whole': 'Cały rejs',
  'sailDetail.stretch.chosen': 'Od {from} do {to}',
  'sailDetail.stretch.choose': 'Wybierz fragment…',
  'sailDetail.wind.enter': 'Wpisz wiatr',
  'sailDetail.wind.correct': 'Popraw wiatr',
  'sailDetail.question': 'Skąd wiał wiatr?',
  'sailDetail.question.point':
    '{deg, select, 45 {Płn.-wschód} 90 {Wschód} 135 {Płd.-wschód} 180 {Południe} 225 {Płd.-zachód} 270 {Zachód} 315 {Płn.-zachód} other {Północ}}',
  'sailDetail.question.arrow': 'Strzałka wiatru: {point}',
  'sailDetail.question.likelier':
    'Bardziej prawdopodobne dla tej łodzi: {point}.',
  'sailDetail.question.neither': 'Żaden z nich: wpisz wiatr',
  'sailDetail.question.unsaved':
    'Wybierz jeden, aby zobaczyć zwroty i halsy. Twój wybór nie jest zapisywany.',
  'sailDetail.question.picked': 'Pokazano dla wybranego przez Ciebie wiatru.',
  'sailDetail.question.again': 'Wybierz ponownie',
  'sailDetail.start': 'Start o {time}',
  'sailDetail.start.behind': 'Do linii',
  'sailDetail.start.over': 'Falstart',
  'sailDetail.start.speed': 'Na sygnał',
  'sailDetail.sides': 'Lewy i prawy hals',
  'sailDetail.sides.all': 'Łącznie',
  'sailDetail.sides.speed': 'Śr. prędkość',
  'sailDetail.sides.angle': 'Kąt do wiatru',
  'sailDetail.sides.tackingAngle':
    'Między kursami na wiatr: {angle}, nad dnem.',
  'sailDetail.upwind': 'Na wiatr',
  'sailDetail.reach': 'Półwiatr',
  'sailDetail.downwind': 'Z wiatrem',
  'sailDetail.overTime': 'Przebieg rejsu',
  'sailDetail.speed': 'Prędkość',
  'sailDetail.windDirection': 'Kierunek wiatru',
  'sailDetail.windEstimate': 'Wiatr, szacowany',
  'sailDetail.windSpeed': 'Siła wiatru',
  'sailDetail.heel': 'Przechył',
  'sailDetail.tacks': 'Zwroty przez sztag',
  'sailDetail.quickTacks': 'Szybkie zwroty',
  'sailDetail.gybes': 'Zwroty przez rufę',
  'sailDetail.turns': 'Pełne obroty',
  'sailDetail.tack': 'Sztag',
  'sailDetail.quickTack': 'Szybki sztag',
  'sailDetail.gybe': 'Rufa',
  'sailDetail.turn': 'Zmiana kursu',
  'sailDetail.manoeuvre.lost': 'Strata {distance}',
  'sailDetail.manoeuvre.gained': 'Zysk {distance}',
  'sailDetail.manoeuvre.unmeasured': 'Bez pomiaru',
  'sailDetail.manoeuvre.slowest': 'Najwolniej {speed}',
  'sailDetail.manoeuvre.recovery': 'Rozpędzenie w {duration}',
  'sailDetail.manoeuvre.best': 'Najlepszy',
  'sailDetail.manoeuvre.dayBest': 'Najlepszy tego dnia',
  'sailDetail.manoeuvre.worst': 'Najgorszy',
  'sailDetail.shifts': 'Odkrętki',
  'sailDetail.shift.left': '{angle} w lewo',
  'sailDetail.shift.right': '{angle} w prawo',
  'sailDetail.lift': 'Korzystna',
  'sailDetail.header': 'Niekorzystna',
  'sailDetail.legs': 'Odcinki',
  'sailDetail.boards': 'Odcinki na lewym i prawym halsie',
  'sailDetail.leg.vmg': 'VMG {speed}',
  'sailDetail.leg.angle': '{angle} do wiatru',
  'sailDetail.leg.wind': 'Wiatr {speed}',
  'sailDetail.leg.heel': 'Przechył {angle}',
  'sailDetail.polar': 'Biegunowa prędkości',
  'sailDetail.polar.hint':
    'Średnia prędkość dla każdego kąta, przy wietrze z góry wykresu.',
  'sailDetail.polar.all': 'Każdy wiatr',
  'sailDetail.showMore': 'Pokaż więcej ({count, number})',
  'debrief.verdict': 'Gdzie uciekł czas',
  'debrief.gun': 'Sygnał {time}',
  'debrief.gunAbout': 'Sygnał ok. {time}',
  'debrief.timeAbout': 'ok. {time}',
  'debrief.correctGun': '{gun}: popraw',
  'debrief.correctRaces': 'Popraw wyścigi',
  'debrief.topic':
    '{topic, select, start {Start} lineBias {Koniec linii} layline {Layline} side {Strona trasy} tacks {Zwroty przez sztag} gybes {Zwroty przez rufę} rounding {Okrążenie znaku} penalty {Karne kółko} capsize {Wywrotka} stop {Zatrzymanie} other {Prędkość}}',
  'debrief.wentWell': 'Udało się',
  'debrief.practise': 'Do przećwiczenia',
  'debrief.course': 'Odcinek po odcinku',
  'debrief.againstLap': '{gap} wobec: {leg}',
  'debrief.extra': '{share, number, percent} więcej niż w linii prostej',
  'debrief.turns':
    '{tacks, plural, =0 {} one {# sztag} few {# sztagi} many {# sztagów} other {# sztagu}}{both, select, true { i } other {}}{gybes, plural, =0 {} one {# rufa} few {# rufy} many {# ruf} other {# rufy}}',
  'debrief.rounding': 'Wejście {inSpeed}, wyjście {outSpeed}',
  'debrief.lost': 'Strata {duration}',
  'debrief.handling': 'Manewry',
  'debrief.leg.sailed': 'Przepłynięte',
  'debrief.leg.straight': 'Linia prosta',
  'debrief.leg.vmg': 'VMG do znaku',
  'debrief.leg.turnsCost': 'Strata na zwrotach',
  'debrief.leg.side': 'Strona, patrząc pod wiatr',
  'debrief.leg.sideTaken':
    '{side, select, left {Lewa} right {Prawa} other {Środek}}',
  'debrief.leg.lifted': 'Na korzystnym halsie, w odkrętkach',
  'debrief.leg.headers': 'Zwroty na niekorzystnych odkrętkach',
  'debrief.leg.estimated':
    'Korzystny hals i odkrętki są szacowane z kursu jachtu, więc tylko przybliżone.',
  'debrief.leg.countOf': '{count} z {all}',
  'debrief.leg.overstood': 'Za layline',
  'debrief.start.picture': 'Ostatnie dwie minuty przed sygnałem',
  'debrief.start.speeds': 'Prędkość do sygnału',
  'debrief.start.gun': 'Sygnał',
  'debrief.start.full': 'Pełna prędk.',
  'debrief.start.late': 'Spóźnienie',
  'debrief.start.pin': 'Pin',
  'debrief.start.boat': 'Komisja',
  'debrief.start.favoured':
    'Korzystniejszy był koniec przy {end, select, pin {pinie} other {komisji}}, o {distance}.',
  'debrief.start.gaveAway':
    'Start z dala od niego kosztował {distance}, około {duration}.',
  'debrief.start.square': 'Linia była neutralna, na ile znany jest wiatr.',
  'debrief.start.estimated':
    'Sygnał oszacowano ze śladu, a bez linii nie da się określić spóźnienia jachtu.',
  'debrief.start.noLine': 'Bez linii nie da się określić spóźnienia jachtu.',
  'debrief.quickTacks':
    '{count, plural, one {# szybki zwrot} few {# szybkie zwroty} many {# szybkich zwrotów} other {# szybkiego zwrotu}}',
  'debrief.otherCourse':
    'Ślady wszystkich łodzi wskazują inne znaki lub inną metę. Porównanie trzyma się ich.',

  'sailor.title': 'Żeglarz',
  'sailor.menu': 'Więcej opcji tego profilu',
  'sailor.boats': 'Łodzie',
  'sailor.show': 'Pokaż',
  'sailor.sails': 'Rejsy',
  'sailor.posts': 'Posty',
  'sailor.sails.empty': 'Brak rejsów do pokazania.',
  'sailor.posts.empty': 'Brak postów do pokazania.',

  'sailorList.followers': 'Obserwujący',
  'sailorList.following': 'Obserwowani',
  'sailorList.requests': 'Prośby o obserwowanie',
  'sailorList.blocked': 'Zablokowani żeglarze',
  'sailorList.followers.empty': 'Nie ma jeszcze obserwujących.',
  'sailorList.following.empty': 'Nie ma jeszcze obserwowanych.',
  'sailorList.requests.empty': 'Nikt nie czeka na odpowiedź.',
  'sailorList.blocked.empty': 'Nikogo nie blokujesz.',
  'sailorList.approve': 'Zatwierdź',
  'sailorList.decline': 'Odrzuć: {name}',
  'sailorList.remove': 'Usuń',
  'sailorList.waiting': 'Czeka',
  'sailorList.unblock': 'Odblokuj',

  'sailors.follow.none': 'Obserwuj',
  'sailors.follow.pending': 'Oczekuje',
  'sailors.follow.accepted': 'Obserwujesz',
  'sailors.unfollow.title': '{name}: przestać obserwować?',
  'sailors.unfollow.message':
    'Ponowne obserwowanie będzie wymagało nowej zgody.',
  'sailors.unfollow.confirm': 'Nie obserwuj',
  'sailors.remove': 'Usuń z obserwujących',
  'sailors.remove.title': '{name}: usunąć z obserwujących?',
  'sailors.remove.message':
    'Ta osoba nie dostanie powiadomienia. Jeśli nie zatwierdzasz nowych obserwujących, może znów Cię obserwować.',
  'sailors.remove.confirm': 'Usuń',
  'sailors.block.confirm': 'Zablokuj',
  'sailors.block.title': '{name}: zablokować?',
  'sailors.block.message':
    'Przestaniecie się obserwować, nie znajdziecie się i nie zobaczycie nawzajem swoich rejsów ani postów. Żadne z was nie zostanie w załodze drugiej osoby. Ta osoba nie dostanie powiadomienia.',
  'sailors.block.waiting':
    'Blokada nie dotarła do serwera. Do tego czasu ta osoba nadal widzi Twoje rejsy: {name}.',
  'sailors.block.done': 'Zablokowano: {name}. Możesz to cofnąć w Ustawieniach.',
  'sailors.report': 'Zgłoś',
  'sailors.search.name': 'Nazwisko, klasa lub numer',
  'sailors.search.noMatch': 'Nikt nie pasuje do „{name}”. Wpisz tylko część.',
  'sailors.search.alone': 'Nie ma jeszcze kogo pokazać.',
  'sailors.followsMe': 'Obserwuje Cię',
  'sailors.tie.crew': 'Pływa z Tobą',
  'sailors.tie.raced': 'Wspólne regaty',
  'sailors.tie.entered': 'W tych samych regatach',
  'sailors.tie.friendOfFriend': 'Profil obserwowany przez znajomych',
  'sailors.share': 'Udostępnij ten profil',
  'sailors.followers':
    '{count, plural, one {# obserwujący} few {# obserwujących} many {# obserwujących} other {# obserwującego}}',
  'sailors.following':
    '{count, plural, one {# obserwowany} few {# obserwowanych} many {# obserwowanych} other {# obserwowanego}}',
  'sailors.season': 'Sezon {year}',
  'sailors.season.earlier': 'Poprzedni sezon',
  'sailors.season.later': 'Następny sezon',
  'sailors.season.sails': 'Rejsy',
  'sailors.season.distance': 'Dystans',
  'sailors.season.hours': 'Godziny',

  'sailorSearch.title': 'Znajdź żeglarzy',

  'sailTile.tacks':
    '{count, plural, one {# zwrot} few {# zwroty} many {# zwrotów} other {# zwrotu}}',
  'sailTile.hidden': 'Ślad ukryty dla prywatności',
  'sailTile.races':
    '{count, plural, one {# wyścig} few {# wyścigi} many {# wyścigów} other {# wyścigu}}',

  'sailTitle.morning': 'Poranny rejs',
  'sailTitle.afternoon': 'Popołudniowy rejs',
  'sailTitle.evening': 'Wieczorny rejs',
  'sailTitle.night': 'Nocny rejs',
  'sailTitle.sample': 'Przykładowy wyścig pod Cascais',

  'saveSail.screen': 'Zapisz rejs',
  'saveSail.title': 'Tytuł',
  'saveSail.nothing':
    'Nie ma jeszcze czego zapisać: GPS nie dał użytecznego śladu.',
  'saveSail.carryOn': 'Nagrywaj dalej',
  'saveSail.discard': 'Odrzuć rejs',
  'saveSail.discard.title': 'Odrzucić ten rejs?',
  'saveSail.discard.message': 'Jego ślad zniknie na zawsze.',
  'saveSail.discard.confirm': 'Odrzuć',
  'saveSail.trimmed':
    'Część śladu wygląda na przejazd drogą, który może prowadzić pod Twój dom. Pominięto ją: rejs trwa od {from} do {to}.',
  'saveSail.untrimmed':
    'Przejazd drogą zostaje. Każdy, kto widzi ten rejs, zobaczy, dokąd prowadzi.',
  'saveSail.undo': 'Cofnij',
  'saveSail.trim': 'Pomiń go',

  'sending.finished':
    'Jesteś na mecie. Pozycja nie jest już wysyłana, a nagrywanie trwa dalej.',
  'sending.raceOver':
    'Wyścig nie jest już śledzony na żywo, więc pozycja nie jest wysyłana.',
  'sending.refused':
    'Nie możesz już wysyłać pozycji tej łodzi, więc wysyłanie zatrzymano.',
  'sending.berthHidden': 'Nowa strefa prywatności ukrywa miejsce postoju.',

  'settings.title': 'Ustawienia',
  'settings.display': 'Wyświetlanie',
  'settings.language': 'Język',
  'settings.language.phone': 'Jak w telefonie',
  'settings.units': 'Jednostki',
  'settings.units.nautical': 'kn, Mm',
  'settings.units.metric': 'km/h, km',
  'settings.units.imperial': 'mph, mi',
  'settings.night': 'Tryb nocny',
  'settings.night.hint':
    'Czerwień na czerni chroni widzenie nocne. Auto działa od zachodu do wschodu słońca tam, gdzie jesteś.',
  'settings.night.auto': 'Auto',
  'settings.night.on': 'Wł.',
  'settings.night.off': 'Wył.',
  'settings.racing': 'Regaty',
  'settings.startAssistant': 'Asystent startu',
  'settings.startAssistant.hint': 'Odległość i czas do linii, dostępne z Mapy.',
  'settings.startAssistant.warningTitle': 'Sprawdź przepisy klasowe',
  'settings.startAssistant.warning':
    'Wiele klas zakazuje pomocy elektronicznych w wyścigu. Zanim użyjesz asystenta startu, sprawdź zawiadomienie o regatach i przepisy klasowe.',
  'settings.startAssistant.confirm': 'Włącz',
  'settings.bowOffset': 'Odległość do dziobu (m)',
  'settings.bowOffset.hint': 'Od telefonu do dziobu, od 0 do {max} m.',
  'settings.about': 'O aplikacji',
  'settings.account.title': 'Konto',
  'settings.account.signOut': 'Wyloguj się',
  'settings.account.signOutQuestion': 'Wylogować się?',
  'settings.account.unsent':
    'Nie wysłano {count, plural, one {# rejsu lub zmiany} few {# rejsów lub zmian} many {# rejsów lub zmian} other {# rejsu lub zmiany}}. Dane zostaną w tym telefonie do ponownego zalogowania na to konto.',

  'sharePhoto.title': 'Udostępnij zdjęcie',
  'sharePhoto.averageSpeed': 'Śr. prędkość',
  'sharePhoto.backgrounds': 'Z tłem',
  'sharePhoto.transparent': 'Przezroczyste, do nałożenia na zdjęcie',
  'sharePhoto.preview': 'Podgląd: {style}',
  'sharePhoto.cut.mine': 'Strefę prywatności wycięto ze śladu i z liczb.',
  'sharePhoto.cut.owner':
    'Strefa prywatności armatora jest wycięta ze śladu i z liczb.',
  'sharePhoto.cut.both':
    'Strefy prywatności Twoja i armatora są wycięte ze śladu i z liczb.',
  'sharePhoto.tooShort':
    'Ten rejs przebiega tak blisko początku lub końca, że po ukryciu tego miejsca nic nie zostaje. Cały ślad by je pokazał.',
  'sharePhoto.showWhole': 'Użyj całego śladu',
  'sharePhoto.allHidden':
    'Ten rejs w całości leży w strefie prywatności, więc nie ma czego pokazać.',
  'sharePhoto.cutPending':
    'Najpierw trzeba wyciąć strefę prywatności armatora. Spróbuj, gdy będziesz online, a rejs zostanie wysłany.',
  'sharePhoto.covered': 'Te obrazy są w pełnym kolorze.',
  'sharePhoto.uncover': 'Pokaż je',
  'sharePhoto.save': 'Zapisz',
  'sharePhoto.saved': 'Obraz zapisany.',
  'sharePhoto.share': 'Udostępnij',
  'sharePhoto.style.chart': 'Mapa',
  'sharePhoto.style.night': 'Noc',
  'sharePhoto.style.compass': 'Kompas',
  'sharePhoto.style.logbook': 'Dziennik',
  'sharePhoto.style.photo': 'Twoje zdjęcie',
  'sharePhoto.style.sunset': 'Zachód',
  'sharePhoto.style.blueprint': 'Projekt',
  'sharePhoto.style.signals': 'Flagi MKS',
  'sharePhoto.style.instrument': 'Przyrząd',
  'sharePhoto.style.postcard': 'Pocztówka',
  'sharePhoto.style.classic': 'Klasyczny',
  'sharePhoto.style.ink': 'Tusz',
  'sharePhoto.style.headline': 'Nagłówek',
  'sharePhoto.style.corner': 'Narożnik',
  'sharePhoto.style.badge': 'Odznaka',
  'sharePhoto.style.speed': 'Prędkość',
  'sharePhoto.style.sides': 'Halsy',
  'sharePhoto.style.trace': 'Wykres',
  'sharePhoto.style.neon': 'Neon',
  'sharePhoto.style.label': 'Etykieta',

  'sharing.post': 'Opublikuj na tablicy',
  'sharing.end.start': 'Ukryj miejsce wypłynięcia',
  'sharing.end.finish': 'Ukryj miejsce przybycia',
  'sharing.end.both': 'Ukryj miejsce wypłynięcia i powrotu',
  'sharing.end.stopover': 'Ukryj postoje po drodze',
  'sharing.end.zone':
    'Dodaje tu {count, plural, one {strefę prywatności} few {# strefy prywatności} many {# stref prywatności} other {# strefy prywatności}}. Nikt inny nie zobaczy tam Twoich śladów. Możesz to zmienić w Ustawieniach.',
  'sharing.end.trim':
    'Limit stref prywatności to {max}, więc kropkowana część zostanie odcięta od tego rejsu.',
  'sharing.end.shown':
    'Każdy, kto zobaczy ten rejs, zobaczy dokładnie to miejsce.',
  'sharing.check': 'Najpierw sprawdź na mapie',
  'sharing.check.hint':
    'Bez połączenia nie da się znaleźć wszystkich miejsc postoju. Zanim ktokolwiek zobaczy ten rejs, znalezione zostaną ukryte strefą prywatności.',
  'berthCheck.zoneAdded':
    'Nowa strefa prywatności ukrywa pobyt na lądzie w rejsie „{title}”.',
  'berthCheck.trimmed':
    'Brak miejsca na strefę prywatności, więc rejs „{title}” przycięto, aby ukryć pobyt na lądzie.',
  'berthCheck.madePrivate':
    'Brak miejsca na strefę ukrywającą pobyt na lądzie, więc rejs „{title}” jest teraz prywatny.',
  'sharing.approval': 'Zatwierdzaj obserwujących',
  'sharing.approval.hint':
    'Bez tego każdy może Cię zaobserwować i zobaczyć ten rejs.',
  'sharing.asOthers': 'Zobacz jak inni',
  'sharing.asOthers.cut': 'Kropkowana część śladu jest przed nimi ukryta.',
  'sharing.asOthers.whole':
    'Żadna strefa prywatności nie ukrywa części tego śladu.',
  'sharing.asOthers.public': 'Tylko tyle z tego rejsu dostają inni żeglarze.',
  'sharing.asOthers.followers':
    'Tylko tyle z tego rejsu dostają Twoi obserwujący.',
  'sharing.asOthers.private':
    'Ten rejs jest prywatny. Po udostępnieniu inni dostaliby tyle.',
  'sharing.asOthers.behind':
    'Ostatnie zmiany nie dotarły na serwer, więc ich tu nie widać.',
  'sharing.followers.none': 'Nikt Cię jeszcze nie obserwuje.',
  'sharing.followers.title': 'Kto Cię teraz obserwuje',
  'sharing.followers.more': '{names} i inni',

  'signIn.create': 'Utwórz konto',
  'signIn.name': 'Imię i nazwisko',
  'signIn.nameHint':
    'Inni żeglarze widzą Twoje imię i nazwisko, nigdy adres e-mail.',
  'signIn.email': 'E-mail',
  'signIn.password': 'Hasło',
  'signIn.passwordHint':
    'Co najmniej {min, plural, one {# znak} few {# znaki} many {# znaków} other {# znaku}}.',
  'signIn.showPassword': 'Pokaż hasło',
  'signIn.hidePassword': 'Ukryj hasło',
  'signIn.toCreate': 'Załóż konto',
  'signIn.toSignIn': 'Mam już konto',
  'signIn.offerAccount': 'Nie masz konta z tym adresem?',
  'signIn.offerAccountAction': 'Załóż je',
  'signIn.expired':
    'Sesja wygasła. Zaloguj się ponownie: niewysłane dane są bezpieczne w tym telefonie.',
  'signIn.provider': 'Kontynuuj z {provider}',
  'signIn.providerNotSetUp': '{provider}: nie skonfigurowano na tym serwerze',
  'signIn.providerElsewhere': '{provider}: tutaj niedostępne',
  'signIn.asGuest': 'Kontynuuj bez konta',
  'signIn.asGuestHint':
    'Nagrywanie, analiza i mapa działają bez konta. Po zalogowaniu rejsy trafią na Twoje konto.',
  'signIn.server.title': 'Serwer',
  'signIn.server.address': 'Adres serwera',
  'signIn.server.hint':
    'Twój klub może mieć własny. Tam są przechowywane Twoje konto i rejsy.',
  'signIn.server.invalid': 'Wpisz adres, np. sail.example.org.',
  'signIn.server.unencrypted':
    'Ten adres nie jest szyfrowany. Używaj go tylko w zaufanej sieci.',
  'signIn.server.useOwn': 'Użyj domyślnego serwera',
  'signIn.forgot.link': 'Nie pamiętasz hasła?',
  'signIn.forgot.title': 'Reset hasła',
  'signIn.forgot.hint': 'Wyślemy Ci e-mailem link do ustawienia nowego hasła.',
  'signIn.forgot.send': 'Wyślij link',
  'signIn.forgot.sent': 'Jeśli istnieje konto {email}, link jest już w drodze.',
  'signIn.reset.title': 'Ustaw nowe hasło',
  'signIn.reset.password': 'Nowe hasło',
  'signIn.reset.done': 'Hasło zostało zmienione. Zaloguj się nowym.',

  'signInPrompt.text': 'Zaloguj się, aby żeglować z innymi',
  'signInPrompt.signIn': 'Zaloguj się',

  'startAssistant.title': 'Start',
  'startAssistant.toGun': 'Do startu',
  'startAssistant.sinceGun': 'Od startu',
  'startAssistant.preset': '{minutes} min',
  'startAssistant.sync': 'Synchr.',
  'startAssistant.stop': 'Stop',
  'startAssistant.stopTitle': 'Zatrzymać odliczanie?',
  'startAssistant.distance': 'Dziób do linii',
  'startAssistant.over': 'FALSTART',
  'startAssistant.metres': 'm',
  'startAssistant.seconds': 's',
  'startAssistant.timeToLine': 'Czas do linii',
  'startAssistant.timeToBurn': 'Zapas czasu',
  'startAssistant.late': 'Spóźnienie',
  'startAssistant.favoured.pin': 'Pin korzystniejszy o {advantage}',
  'startAssistant.favoured.boat': 'Komisja korzystniejsza o {advantage}',
  'startAssistant.square': 'Linia jest prostopadła do wiatru',
  'startAssistant.needsWind': 'Wpisz wiatr, aby zobaczyć korzystny koniec',
  'startAssistant.needsLine':
    'Podpłyń do obu końców linii i je zaznacz albo wczytaj linię z regat.',
  'startAssistant.needs.pin': 'Teraz zaznacz pin.',
  'startAssistant.needs.boat': 'Teraz zaznacz komisję.',
  'startAssistant.drawing': 'Linia o długości {length}, z trasą powyżej',
  'startAssistant.courseSide': 'Strona trasy',
  'startAssistant.end.pin': 'Pin',
  'startAssistant.end.boat': 'Komisja',
  'startAssistant.ping.pin': 'Zaznacz pin',
  'startAssistant.ping.boat': 'Zaznacz komisję',
  'startAssistant.pinged.pin': 'Pin zaznaczony',
  'startAssistant.pinged.boat': 'Komisja zaznaczona',
  'startAssistant.noFix': 'Nie zaznaczono: nie ma jeszcze pozycji GPS.',
  'startAssistant.staleFix':
    'Nie zaznaczono: pozycja GPS jest nieaktualna. Poczekaj na nową.',
  'startAssistant.poorFix':
    'Nie zaznaczono: pozycja GPS nie ma dokładności {accuracy}. Odsłoń telefonowi niebo.',
  'startAssistant.sameSpot':
    'Nie zaznaczono: wciąż jesteś przy drugim końcu linii.',
  'startAssistant.wind': 'Wiatr z (° rzecz.)',
  'startAssistant.windRange': 'Wpisz od 0 do 360.',
  'startAssistant.windLeft': 'Wiatr {step}° w lewo',
  'startAssistant.windRight': 'Wiatr {step}° w prawo',
  'startAssistant.load': 'Wczytaj linię z regat',
  'startAssistant.noEvents':
    'Żadne z regat, do których zgłoszono Twoje łodzie, nie mają jeszcze linii startu.',
  'startAssistant.loaded': 'Wczytano linię',
  'startAssistant.swap': 'Zamień stronę trasy',
  'startAssistant.clear': 'Wyczyść linię',
  'startAssistant.notRecording':
    'Nagrywaj, aby dostać podsumowanie tego startu.',
  'startAssistant.record': 'Nagrywaj',

  'sync.phoneOnly': 'W tym telefonie',
  'sync.local': 'Czeka na wysłanie',
  'sync.uploading': 'Wysyłanie',
  'sync.synced': 'Wysłany',
  'sync.failed': 'Nie wysłano',
  'sync.privacyWaiting':
    '{count, plural, one {Zmiana prywatności nie dotarła} few {# zmiany prywatności nie dotarły} many {# zmian prywatności nie dotarło} other {# zmiany prywatności nie dotarło}} do serwera. Inni nadal widzą to, co wcześniej.',
  'sync.held':
    'Serwer przywrócono z kopii zapasowej. Nikt nie widzi Twojego profilu, rejsów ani postów, dopóki ich nie przejrzysz.',
  'sync.details': 'Szczegóły',
  'sync.offline': 'Jesteś offline. Dane mogą być nieaktualne.',
  'sync.savedCopy': 'Serwer jest nieosiągalny. To stan z {savedAt}.',

  'trackFile.empty': 'Plik jest pusty.',
  'trackFile.tooLarge': 'Plik przekracza limit {maxMb, number} MB.',
  'trackFile.tooManyPoints':
    'Liczba punktów śladu w pliku przekracza {maxPoints, number}.',
  'trackFile.unpacksTooLarge':
    'Po rozpakowaniu archiwum przekracza limit {maxMb, number} MB.',
  'trackFile.tooManyFiles':
    'Liczba plików w archiwum przekracza {maxFiles, number}.',
  'trackFile.tooManyBoats':
    'Liczba jachtów w pliku przekracza {maxBoats, number}.',
  'trackFile.noTrackInArchive': 'W tym archiwum nie ma pliku ze śladem.',
  'trackFile.spreadsheet':
    'To arkusz kalkulacyjny. Najpierw zapisz go jako CSV.',
  'trackFile.unknownFormat':
    'To nie jest plik śladu GPX, KML, TCX, FIT, VKX, CSV ani NMEA.',
  'trackFile.damaged':
    'Ten plik {format} jest uszkodzony. Wyeksportuj go ponownie.',
  'trackFile.routeOnly':
    'Plik zawiera tylko planowaną trasę lub punkty drogi, a nie nagrany ślad.',
  'trackFile.noPositions': 'Plik nie zawiera pozycji GPS.',
  'trackFile.noTimes':
    'Ślad nie zawiera czasu, więc nie da się wyliczyć prędkości ani zwrotów.',
  'trackFile.fewTimes':
    'Za mało punktów ma zapisany czas ({timed, number} z {points, number}), więc nie da się wyliczyć prędkości ani zwrotów.',
  'trackFile.wrongTimes':
    'Czas w śladzie nie może być poprawny: wskazuje rok {year}.',
  'trackFile.tooShort':
    'W śladzie nie ma dwóch dokładnych pozycji, między którymi mogłaby przepłynąć łódź.',
  'trackFile.noDates': 'Plik zawiera godziny, ale nie ma daty.',
  'trackFile.oneTime':
    'Wszystkie punkty mają ten sam czas, więc nie da się obliczyć prędkości ani zwrotów.',
  'trackFile.noColumns':
    'Tabela musi mieć kolumny o nazwach latitude, longitude i time.',
  'trackFile.unreadableTime':
    'Nie da się odczytać czasu „{value}” w wierszu {row}. Zapisz go jak 2025-06-14 13:05:00.',
  'trackFile.unreadablePosition':
    'Nie da się odczytać pozycji „{value}” w wierszu {row}. Zapisz ją w stopniach, np. 38.6912.',
  'trackFile.ambiguousDate':
    'Data „{value}” w wierszu {row} może zaczynać się od dnia lub od miesiąca. Zapisz ją jak 2025-06-14.',
  'trackFile.roundedTimes':
    'W czasach brakuje sekund, co zdarza się po zapisaniu pliku w arkuszu. Użyj oryginału.',

  'visibility.label': 'Kto może zobaczyć',
  'visibility.public': 'Publiczny',
  'visibility.followers': 'Obserwujący',
  'visibility.private': 'Prywatny',
  'visibility.public.hint': 'Ten rejs widzi każdy zalogowany żeglarz.',
  'visibility.followers.hint':
    'Ten rejs widzą tylko osoby, które Cię obserwują.',
  'visibility.private.hint': 'Ten rejs widzisz tylko Ty.',
  'visibility.withoutAccount': 'Tylko Ty. Zaloguj się, aby udostępniać rejsy.',
};
