- mockNo: 1
  caseIds:
    - early-flight-from-stansted
    - road-works-on-the-a14
    - minibus-and-trailer-to-aviemore
    - a-fall-on-the-coast-road
    - diversion-in-newport
    - night-boat-to-rotterdam
    - the-morning-after-in-gretna
- mockNo: 2
  caseIds:
    - bikes-on-every-side
    - earning-while-she-learns
    - overtime-in-bradford
    - a-lift-on-the-express
    - the-overturned-tanker
    - a-coach-that-thinks-for-itself
    - the-college-run
- mockNo: 3
  caseIds:
    - the-lunch-club-outing
    - birmingham-to-brussels
    - over-the-pennines-to-alston
    - hay-fever-season
    - night-bus-to-enfield
    - two-drivers-to-thurso
    - under-the-thames
- mockNo: 4
  caseIds:
    - through-the-new-forest
    - the-special-school-minibus
    - insulin-and-the-early-turn
    - rush-hour-in-reading
    - skis-for-newcastle-airport
    - the-bag-under-the-seat
    - taking-over-at-tebay
- mockNo: 5
  caseIds:
    - brass-band-on-the-weighbridge
    - a-parcel-from-amsterdam
    - run-in-at-the-walsall-depot
    - cup-tie-in-cardiff
    - the-aberdeen-express
    - smoke-on-the-a303
    - the-bridge-on-the-diversion
- mockNo: 6
  caseIds:
    - six-oclock-in-the-yard
    - stalled-on-the-line
    - follow-the-amber-lights
    - school-run-in-the-fens
    - not-every-disability-shows
    - school-run-then-the-seaside
    - fog-on-the-m11
- mockNo: 7
  caseIds:
    - first-on-the-scene
    - thirty-five-hours-to-find
    - the-grand-tour-of-britain
    - changeover-day-in-scarborough
    - top-deck-to-whitby
    - round-the-m25
    - open-top-in-oxford
- mockNo: 8
  caseIds:
    - first-week-in-brighton
    - frost-at-the-consett-depot
    - the-small-hours-on-the-m74
    - the-weekend-driver
    - snow-on-the-valleys-road
    - a-firm-of-his-own
    - one-space-two-passengers
- mockNo: 9
  caseIds:
    - a-fall-on-the-coast-road
    - who-pays-for-the-number-9
    - stuck-on-the-m62
    - no-trains-to-hastings
    - a-bad-week-in-leeds
    - the-fuel-league-table
    - bikes-on-every-side
- mockNo: 10
  caseIds:
    - night-boat-to-rotterdam
    - keiths-medical
    - papers-for-the-costa-brava
    - southend-at-home-time
    - blowout-on-the-m3
    - diverted-in-wigan
    - year-five-go-to-the-museum
- mockNo: 11
  caseIds:
    - coventry-goes-electric
    - the-last-stop-before-calais
    - sharing-with-the-trams
    - six-days-in-the-highlands
    - hard-shoulder-on-the-m4
    - four-days-in-eryri
    - a-lift-on-the-express
- mockNo: 12
  caseIds:
    - counting-the-hours-in-stoke
    - birmingham-to-brussels
    - crossings-in-suffolk
    - the-hill-into-ballater
    - early-flight-from-stansted
    - the-guide-dog-at-the-stop
    - insulin-and-the-early-turn
- mockNo: 13
  caseIds:
    - a-scrape-in-guildford
    - market-day-in-dorchester
    - a-fare-dispute-in-luton
    - follow-the-amber-lights
    - a-coach-that-thinks-for-itself
    - harvest-time-in-devon
    - a-busy-august-in-blackpool
- mockNo: 14
  caseIds:
    - collapse-on-the-number-five
    - night-flights-from-manchester
    - brass-band-on-the-weighbridge
    - wedding-in-the-weald
    - overnight-to-penzance
    - six-points-on-her-licence
    - not-every-disability-shows
