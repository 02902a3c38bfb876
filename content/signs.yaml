- id: height-limit
  category: bus-limits
  name: Height limit
  meaning: >-
    No vehicles over the height shown. Compare it with the height notice in your cab before you
    commit to the road.
  imageAsset: sign-height-limit.svg
- id: low-bridge-ahead
  category: bus-limits
  name: Low bridge ahead
  meaning: >-
    Advance warning of a height limit. If your bus is too tall, change route while you still have
    room to turn.
  imageAsset: sign-low-bridge-ahead.svg
- id: arch-headroom
  category: bus-limits
  name: Headroom at an arch
  meaning: >-
    The height shown is available only across the marked part of the arch. There is less headroom
    towards the sides.
  imageAsset: sign-arch-headroom.svg
- id: overhead-cable
  category: bus-limits
  name: Overhead electric cable
  meaning: >-
    The plate gives the greatest height of vehicle that can pass safely under the cable.
  imageAsset: sign-overhead-cable.svg
- id: width-limit
  category: bus-limits
  name: Width limit
  meaning: >-
    No vehicles over the width shown. A full-size bus can be 2.55 metres wide.
  imageAsset: sign-width-limit.svg
- id: length-limit
  category: bus-limits
  name: Length limit
  meaning: >-
    No vehicle or combination over the length shown. It shows a lorry, but it applies to buses
    too.
  imageAsset: sign-length-limit.svg
- id: weak-bridge
  category: bus-limits
  name: Weak bridge
  meaning: >-
    No vehicles with a maximum gross weight over the figure shown, in tonnes. It applies to buses,
    even when they are empty, unless a plate exempts empty vehicles.
  imageAsset: sign-weak-bridge.svg
- id: goods-weight-limit
  category: bus-limits
  name: Goods vehicle weight limit
  meaning: >-
    No goods vehicles over the maximum gross weight shown. It doesn't apply to buses, but the road
    may still be unsuitable.
  imageAsset: sign-goods-weight-limit.svg
- id: no-buses
  category: bus-limits
  name: No buses
  meaning: >-
    No vehicles with more than 8 passenger seats. That includes coaches and minibuses, unless a
    plate exempts them.
  imageAsset: sign-no-buses.svg
- id: grounding
  category: bus-limits
  name: Risk of grounding
  meaning: >-
    A long, low vehicle could catch its underside on the hump ahead. At a level crossing, obey any
    sign telling you to phone first.
  imageAsset: sign-grounding.svg
- id: hump-bridge
  category: bus-limits
  name: Hump bridge
  meaning: >-
    The hump hides oncoming traffic and can jolt passengers or ground a low bus. Slow down and
    don't overtake.
  imageAsset: sign-hump-bridge.svg
- id: with-flow-bus-lane
  category: bus-lanes
  name: With-flow bus lane
  meaning: >-
    A lane for buses and cycles, running the same way as other traffic. Any times of operation are
    shown on the sign.
  imageAsset: sign-with-flow-bus-lane.svg
- id: contraflow-bus-lane
  category: bus-lanes
  name: Contraflow bus lane
  meaning: >-
    Buses travel against the flow in an otherwise one-way street. Pedestrians may look the wrong
    way before crossing.
  imageAsset: sign-contraflow-bus-lane.svg
- id: bus-lane-ahead
  category: bus-lanes
  name: Bus lane ahead
  meaning: >-
    A with-flow bus lane starts ahead, shared with cycles and taxis. The word 'local' limits it to
    buses on local services.
  imageAsset: sign-bus-lane-ahead.svg
- id: bus-lane-at-junction
  category: bus-lanes
  name: Bus lane at junction ahead
  meaning: >-
    The road that you are about to join has a bus lane. Look for traffic in that lane before you
    emerge.
  imageAsset: sign-bus-lane-at-junction.svg
- id: buses-and-cycles-only
  category: bus-lanes
  name: Buses and cycles only
  meaning: >-
    The route is reserved for buses and pedal cycles. Expect cyclists, and give them room.
  imageAsset: sign-buses-and-cycles-only.svg
- id: trams-only
  category: bus-lanes
  name: Trams only
  meaning: >-
    The route is reserved for trams. You must not follow the rails into it.
  imageAsset: sign-trams-only.svg
- id: cycle-lane
  category: bus-lanes
  name: With-flow cycle lane
  meaning: >-
    A lane for pedal cycles. If its line is solid, you must not drive or park in it while it
    operates.
  imageAsset: sign-cycle-lane.svg
- id: cycles-only
  category: bus-lanes
  name: Cycles only
  meaning: >-
    The route is for pedal cycles only. Look for cyclists where it meets the road.
  imageAsset: sign-cycles-only.svg
- id: stop
  category: orders
  name: Stop and give way
  meaning: >-
    You must stop behind the line, even if the road looks clear. Move off when there is a safe
    gap.
  imageAsset: sign-stop.svg
- id: give-way
  category: orders
  name: Give way
  meaning: >-
    Give way to traffic on the major road. Wait for a gap long enough for your whole bus.
  imageAsset: sign-give-way.svg
- id: no-entry
  category: orders
  name: No entry
  meaning: >-
    No entry for vehicles. A bus may pass only if a plate exempts it.
  imageAsset: sign-no-entry.svg
- id: no-vehicles
  category: orders
  name: No vehicles
  meaning: >-
    No vehicles may pass, except bicycles being pushed.
  imageAsset: sign-no-vehicles.svg
- id: no-motor-vehicles
  category: orders
  name: No motor vehicles
  meaning: >-
    All motor vehicles are banned, including buses, unless a plate exempts them.
  imageAsset: sign-no-motor-vehicles.svg
- id: no-cycling
  category: orders
  name: No cycling
  meaning: >-
    Cycles must not be ridden beyond this sign.
  imageAsset: sign-no-cycling.svg
- id: no-overtaking
  category: orders
  name: No overtaking
  meaning: >-
    You must not overtake until you pass a sign that ends the restriction.
  imageAsset: sign-no-overtaking.svg
- id: no-right-turn
  category: orders
  name: No right turn
  meaning: >-
    You must not turn right, unless a plate exempts buses.
  imageAsset: sign-no-right-turn.svg
- id: no-left-turn
  category: orders
  name: No left turn
  meaning: >-
    You must not turn left, unless a plate exempts buses.
  imageAsset: sign-no-left-turn.svg
- id: no-u-turn
  category: orders
  name: No U-turns
  meaning: >-
    You must not turn to face the other way, even where there is room.
  imageAsset: sign-no-u-turn.svg
- id: give-way-to-oncoming
  category: orders
  name: Give way to oncoming vehicles
  meaning: >-
    The small red arrow is you. Wait before the narrow section until oncoming traffic has cleared.
  imageAsset: sign-give-way-to-oncoming.svg
- id: speed-limit-40
  category: orders
  name: Maximum speed
  meaning: >-
    The limit in miles per hour. If the limit for your type of vehicle is lower, keep to that.
  imageAsset: sign-speed-limit-40.svg
- id: zone-20
  category: orders
  name: 20 mph zone
  meaning: >-
    The limit is 20 mph throughout the zone. Expect humps, narrowings, pedestrians and cyclists.
  imageAsset: sign-zone-20.svg
- id: national-speed-limit
  category: orders
  name: National speed limit
  meaning: >-
    For a bus, 50 mph on a single carriageway and 60 mph on a dual carriageway. On a motorway it
    is 70 mph, or 60 mph if the bus is over 12 metres long.
  imageAsset: sign-national-speed-limit.svg
- id: minimum-speed
  category: orders
  name: Minimum speed
  meaning: >-
    Travel at no less than the speed shown, unless it is unsafe or impracticable to do so.
  imageAsset: sign-minimum-speed.svg
- id: minimum-speed-end
  category: orders
  name: End of minimum speed
  meaning: >-
    The minimum speed no longer applies. The maximum speed limit is unchanged.
  imageAsset: sign-minimum-speed-end.svg
- id: no-waiting
  category: orders
  name: No waiting
  meaning: >-
    You must not wait here, but you may stop while passengers get on or off.
  imageAsset: sign-no-waiting.svg
- id: clearway
  category: orders
  name: Clearway
  meaning: >-
    No stopping on the carriageway, even to pick up or set down passengers.
  imageAsset: sign-clearway.svg
- id: urban-clearway
  category: orders
  name: Urban clearway
  meaning: >-
    No stopping at the times shown, except for as long as it takes to pick up or set down
    passengers.
  imageAsset: sign-urban-clearway.svg
- id: red-route
  category: orders
  name: Red route bus stop
  meaning: >-
    No stopping during the period shown, except for buses.
  imageAsset: sign-red-route.svg
- id: ahead-only
  category: orders
  name: Ahead only
  meaning: >-
    You must go straight on. Don't confuse it with the rectangular one-way sign.
  imageAsset: sign-ahead-only.svg
- id: turn-left
  category: orders
  name: Turn left
  meaning: >-
    You must turn left here. The arrow is reversed for a right turn.
  imageAsset: sign-turn-left.svg
- id: turn-left-ahead
  category: orders
  name: Turn left ahead
  meaning: >-
    You must turn left at the junction ahead. Take up your position early.
  imageAsset: sign-turn-left-ahead.svg
- id: keep-left
  category: orders
  name: Keep left
  meaning: >-
    Pass to the left of the island or obstruction that carries the sign.
  imageAsset: sign-keep-left.svg
- id: pass-either-side
  category: orders
  name: Pass either side
  meaning: >-
    You may pass on either side to reach the same destination.
  imageAsset: sign-pass-either-side.svg
- id: mini-roundabout
  category: orders
  name: Mini-roundabout
  meaning: >-
    Give way to traffic from your immediate right. Go round the central marking unless your bus is
    physically too large to.
  imageAsset: sign-mini-roundabout.svg
- id: one-way
  category: orders
  name: One-way traffic
  meaning: >-
    Traffic flows in the direction of the arrow. Vehicles may pass you on either side.
  imageAsset: sign-one-way.svg
- id: signal-red
  category: orders
  name: Red light
  meaning: >-
    Stop, and wait behind the stop line.
  imageAsset: signal-red.svg
- id: signal-red-and-amber
  category: orders
  name: Red and amber lights
  meaning: >-
    This still means stop. Don't move off until green shows.
  imageAsset: signal-red-and-amber.svg
- id: signal-green
  category: orders
  name: Green light
  meaning: >-
    You may go if the way is clear and there is room for your whole bus beyond the junction.
  imageAsset: signal-green.svg
- id: signal-amber
  category: orders
  name: Amber light
  meaning: >-
    Stop, unless you have crossed the line or are so close that stopping might cause a collision.
  imageAsset: signal-amber.svg
- id: signal-green-arrow
  category: orders
  name: Green arrow
  meaning: >-
    You may go in the direction of the arrow if the way is clear, whatever other lights are
    showing.
  imageAsset: signal-green-arrow.svg
- id: signal-lane-control
  category: orders
  name: Lane control signals
  meaning: >-
    A green arrow marks an open lane and a red cross a closed one. A white diagonal arrow tells
    you to change lanes.
  imageAsset: signal-lane-control.svg
- id: stop-line-ahead
  category: warnings
  name: Stop line ahead
  meaning: >-
    The plate gives the distance to a stop line. Start braking early for your passengers' comfort.
  imageAsset: sign-stop-line-ahead.svg
- id: crossroads
  category: warnings
  name: Crossroads
  meaning: >-
    The broader line shows the route with priority. Watch for vehicles emerging on both sides.
  imageAsset: sign-crossroads.svg
- id: t-junction
  category: warnings
  name: T-junction
  meaning: >-
    The priority route follows the broader line to the left. It has priority over vehicles from
    the right.
  imageAsset: sign-t-junction.svg
- id: staggered-junction
  category: warnings
  name: Staggered junction
  meaning: >-
    Side roads join one after the other, here from the left and then the right.
  imageAsset: sign-staggered-junction.svg
- id: merging-traffic
  category: warnings
  name: Traffic merging from the left
  meaning: >-
    Vehicles will join your road from the left. Check your nearside mirror and leave room.
  imageAsset: sign-merging-traffic.svg
- id: bend-right
  category: warnings
  name: Bend to the right
  meaning: >-
    Slow down on the straight, before you start to steer. The symbol is reversed for a left bend.
  imageAsset: sign-bend-right.svg
- id: junction-on-bend
  category: warnings
  name: Junction on a bend
  meaning: >-
    A side road joins on the bend ahead. Emerging drivers may not see you until late.
  imageAsset: sign-junction-on-bend.svg
- id: double-bend
  category: warnings
  name: Double bend
  meaning: >-
    Two bends follow one another, here first to the left. Choose a speed that suits both.
  imageAsset: sign-double-bend.svg
- id: sharp-deviation
  category: warnings
  name: Sharp deviation
  meaning: >-
    The road turns sharply in the direction that the chevrons point.
  imageAsset: sign-sharp-deviation.svg
- id: roundabout
  category: warnings
  name: Roundabout
  meaning: >-
    A roundabout is ahead. Decide on your exit and lane early.
  imageAsset: sign-roundabout.svg
- id: road-narrows-both
  category: warnings
  name: Road narrows on both sides
  meaning: >-
    There may not be room for your bus and an oncoming vehicle. Be ready to wait.
  imageAsset: sign-road-narrows-both.svg
- id: road-narrows-right
  category: warnings
  name: Road narrows on the right
  meaning: >-
    Oncoming vehicles may move towards your side. The symbol is reversed when the road narrows on
    the left.
  imageAsset: sign-road-narrows-right.svg
- id: dual-carriageway-ends
  category: warnings
  name: Dual carriageway ends
  meaning: >-
    Two-way traffic is ahead. The national limit for a bus falls from 60 mph to 50 mph.
  imageAsset: sign-dual-carriageway-ends.svg
- id: two-way-traffic
  category: warnings
  name: Two-way traffic
  meaning: >-
    Traffic will be coming towards you on the road ahead. Keep to the left.
  imageAsset: sign-two-way-traffic.svg
- id: two-way-traffic-crosses
  category: warnings
  name: Two-way traffic crosses
  meaning: >-
    A two-way road crosses your one-way road. Look in both directions.
  imageAsset: sign-two-way-traffic-crosses.svg
- id: steep-descent
  category: warnings
  name: Steep hill downwards
  meaning: >-
    Slow down and select a lower gear before the slope. A gradient of 10% is 1 in 10.
  imageAsset: sign-steep-descent.svg
- id: steep-ascent
  category: warnings
  name: Steep hill upwards
  meaning: >-
    Change down in good time and expect slow vehicles. A gradient of 20% is 1 in 5.
  imageAsset: sign-steep-ascent.svg
- id: uneven-road
  category: warnings
  name: Uneven road
  meaning: >-
    Slow down so that passengers aren't thrown about.
  imageAsset: sign-uneven-road.svg
- id: road-humps
  category: warnings
  name: Road humps
  meaning: >-
    Humps continue for the distance shown. Keep a low, steady speed throughout.
  imageAsset: sign-road-humps.svg
- id: slippery-road
  category: warnings
  name: Slippery road
  meaning: >-
    Grip may be poor. Leave a bigger gap, and brake and steer gently.
  imageAsset: sign-slippery-road.svg
- id: ice
  category: warnings
  name: Risk of ice
  meaning: >-
    Stopping can take ten times as far on ice. Slow down before you reach it.
  imageAsset: sign-ice.svg
- id: side-winds
  category: warnings
  name: Side winds
  meaning: >-
    Gusts can push a coach or double-decker off course. Slow down and keep both hands on the
    wheel.
  imageAsset: sign-side-winds.svg
- id: tunnel
  category: warnings
  name: Tunnel ahead
  meaning: >-
    Use dipped headlights and leave a four-second gap. Check any height limit before you enter.
  imageAsset: sign-tunnel.svg
- id: ford
  category: warnings
  name: Ford
  meaning: >-
    Water crosses the road. Check its depth first, and test your brakes afterwards.
  imageAsset: sign-ford.svg
- id: swing-bridge
  category: warnings
  name: Opening or swing bridge
  meaning: >-
    The bridge ahead opens for boats. You must stop if red lights flash.
  imageAsset: sign-swing-bridge.svg
- id: hidden-dip
  category: warnings
  name: Other danger
  meaning: >-
    The plate names the danger. A hidden dip can conceal oncoming vehicles, so don't overtake.
  imageAsset: sign-hidden-dip.svg
- id: traffic-signals
  category: warnings
  name: Traffic signals
  meaning: >-
    Traffic lights are ahead, and there may be a queue before you can see them.
  imageAsset: sign-traffic-signals.svg
- id: signals-not-in-use
  category: warnings
  name: Traffic signals not in use
  meaning: >-
    Treat the junction as unmarked, where nobody has priority, and go with great care.
  imageAsset: sign-signals-not-in-use.svg
- id: zebra-crossing
  category: warnings
  name: Zebra crossing
  meaning: >-
    Be ready to stop smoothly for people who are crossing or waiting to cross.
  imageAsset: sign-zebra-crossing.svg
- id: frail-pedestrians
  category: warnings
  name: Frail pedestrians
  meaning: >-
    Frail people are likely to cross ahead. Give them time.
  imageAsset: sign-frail-pedestrians.svg
- id: pedestrians-in-road
  category: warnings
  name: Pedestrians in the road
  meaning: >-
    People may be walking in the road. Pass slowly, and leave at least 2 metres.
  imageAsset: sign-pedestrians-in-road.svg
- id: cycle-route
  category: warnings
  name: Cycle route ahead
  meaning: >-
    Cyclists may be crossing or joining the road.
  imageAsset: sign-cycle-route.svg
- id: level-crossing-barrier
  category: level-crossings
  name: Crossing with barrier or gate
  meaning: >-
    A level crossing with a barrier or gate is ahead. Drive on only when there is room for your
    whole bus beyond it.
  imageAsset: sign-level-crossing-barrier.svg
- id: level-crossing-no-barrier
  category: level-crossings
  name: Crossing without barrier ahead
  meaning: >-
    The level crossing ahead has no barrier or gate. Be ready to stop for lights or to give way to
    trains.
  imageAsset: sign-level-crossing-no-barrier.svg
- id: level-crossing-cross
  category: level-crossings
  name: Crossing without barrier
  meaning: >-
    This stands at a level crossing that has no barrier. Obey any lights, and never stop on the
    track.
  imageAsset: sign-level-crossing-cross.svg
- id: stop-when-lights-show
  category: level-crossings
  name: Light signals ahead
  meaning: >-
    There are stop lights at the level crossing, airfield or bridge ahead.
  imageAsset: sign-stop-when-lights-show.svg
- id: signal-flashing-red
  category: level-crossings
  name: Flashing red lights
  meaning: >-
    You must stop. If they keep flashing after a train has passed, another is coming.
  imageAsset: signal-flashing-red.svg
- id: miniature-warning-lights
  category: level-crossings
  name: Miniature warning lights
  meaning: >-
    Cross only while the green light shows. If neither light shows, phone the crossing operator.
  imageAsset: sign-miniature-warning-lights.svg
- id: trams-crossing
  category: level-crossings
  name: Trams crossing
  meaning: >-
    Trams cross the road ahead. Give way, because they can't steer round you.
  imageAsset: sign-trams-crossing.svg
- id: priority-over-oncoming
  category: information
  name: Priority over oncoming vehicles
  meaning: >-
    Oncoming traffic should wait for you. Make sure that it does before you enter the narrow
    section.
  imageAsset: sign-priority-over-oncoming.svg
- id: no-through-road
  category: information
  name: No through road
  meaning: >-
    The road is a dead end for vehicles. There may be nowhere to turn a bus.
  imageAsset: sign-no-through-road.svg
- id: cameras
  category: information
  name: Enforcement cameras
  meaning: >-
    Cameras enforce traffic regulations in this area.
  imageAsset: sign-cameras.svg
- id: diversion-symbol
  category: information
  name: Emergency diversion
  meaning: >-
    Follow the same symbol along a diversion for main road traffic. Squares, circles and diamonds
    are also used.
  imageAsset: sign-diversion-symbol.svg
- id: motorway-start
  category: motorway
  name: Start of motorway
  meaning: >-
    Motorway regulations apply from here. You must not pick up or set down passengers, except in
    an emergency.
  imageAsset: sign-motorway-start.svg
- id: motorway-end
  category: motorway
  name: End of motorway
  meaning: >-
    Motorway regulations end here. Check your speed against the limit for the road that you are
    joining.
  imageAsset: sign-motorway-end.svg
- id: countdown-markers
  category: motorway
  name: Countdown markers
  meaning: >-
    Each bar stands for 100 yards to the exit.
  imageAsset: sign-countdown-markers.svg
- id: variable-speed-limit
  category: motorway
  name: Variable speed limit
  meaning: >-
    The limit can change and cameras enforce it. A speed shown in a red circle is mandatory.
  imageAsset: sign-variable-speed-limit.svg
- id: signal-red-x
  category: motorway
  name: Lane closed
  meaning: >-
    You must not drive in this lane. It stays closed until a sign shows a speed limit or the word
    'End'.
  imageAsset: signal-red-x.svg
- id: signal-change-lane
  category: motorway
  name: Change lane
  meaning: >-
    Move to the next lane in the direction of the arrow, when it is safe.
  imageAsset: signal-change-lane.svg
- id: signal-lane-closed-ahead
  category: motorway
  name: Lane ahead closed
  meaning: >-
    The lane with a bar across its top is closed ahead. Here, it is the right-hand lane.
  imageAsset: signal-lane-closed-ahead.svg
- id: signal-advisory-speed
  category: motorway
  name: Advised maximum speed
  meaning: >-
    A hazard is ahead. Slow to the speed shown, or lower, until a signal ends the restriction.
  imageAsset: signal-advisory-speed.svg
- id: signal-fog
  category: motorway
  name: Reduced visibility
  meaning: >-
    Expect fog ahead, even if the road is clear here. Check your mirrors, then slow down.
  imageAsset: signal-fog.svg
- id: signal-end
  category: motorway
  name: End of restriction
  meaning: >-
    The temporary restriction is over. Speed up only when you are sure that it is safe.
  imageAsset: signal-end.svg
- id: road-works
  category: road-works
  name: Road works
  meaning: >-
    Look for further signs, workers and works vehicles. Obey any temporary speed limit.
  imageAsset: sign-road-works.svg
- id: lane-closure
  category: road-works
  name: Temporary lane closure
  meaning: >-
    Arrows show open lanes and red bars show closed ones. Get into an open lane in good time.
  imageAsset: sign-lane-closure.svg
- id: speed-limit-ahead
  category: road-works
  name: Speed limit ahead
  meaning: >-
    A mandatory limit begins at the distance shown. Lose speed gradually before you reach it.
  imageAsset: sign-speed-limit-ahead.svg
- id: works-vehicle
  category: road-works
  name: Works vehicle blocking a lane
  meaning: >-
    The vehicle is slow or stationary. You must pass on the side that the arrow points to.
  imageAsset: sign-works-vehicle.svg
- id: contraflow
  category: road-works
  name: Contraflow crossover
  meaning: >-
    One lane crosses to the other carriageway. Slow down, because a change of camber can unsettle
    a tall vehicle.
  imageAsset: sign-contraflow.svg
- id: marking-bus-stop
  category: markings
  name: Bus stop
  meaning: >-
    A yellow bay marks the stop. Pull in parallel and close to the kerb.
  imageAsset: marking-bus-stop.svg
- id: marking-bus-lane
  category: markings
  name: Bus lane
  meaning: >-
    A broad white line marks the edge of the lane. Signs show when it operates and who may use it.
  imageAsset: marking-bus-lane.svg
- id: marking-centre-line
  category: markings
  name: Centre line
  meaning: >-
    Short marks with long gaps divide a two-way road.
  imageAsset: marking-centre-line.svg
- id: marking-hazard-line
  category: markings
  name: Hazard warning line
  meaning: >-
    Long marks with short gaps warn of a hazard. Cross only if you can see that the road is clear.
  imageAsset: marking-hazard-line.svg
- id: marking-double-white-solid
  category: markings
  name: Double white lines, solid on your side
  meaning: >-
    Cross only if the road is clear, to turn into premises or a side road or to pass a stationary
    vehicle. You may also pass a cycle, horse or road maintenance vehicle doing 10 mph or less.
  imageAsset: marking-double-white-solid.svg
- id: marking-double-white-broken
  category: markings
  name: Double white lines, broken on your side
  meaning: >-
    You may cross to overtake if it is safe and you can finish before the line on your side turns
    solid.
  imageAsset: marking-double-white-broken.svg
- id: marking-hatched-area
  category: markings
  name: Hatching with a broken border
  meaning: >-
    This separates traffic or protects vehicles turning right. Enter only if it is necessary and
    safe.
  imageAsset: marking-hatched-area.svg
- id: marking-chevrons
  category: markings
  name: Chevrons with a solid border
  meaning: >-
    You must not enter this area, except in an emergency.
  imageAsset: marking-chevrons.svg
- id: marking-stop-line
  category: markings
  name: Stop line
  meaning: >-
    At a stop sign, you must come to a complete halt behind this line.
  imageAsset: marking-stop-line.svg
- id: marking-give-way-line
  category: markings
  name: Give way lines
  meaning: >-
    Give way to traffic on the major road. Keep your front overhang behind the lines.
  imageAsset: marking-give-way-line.svg
- id: marking-give-way-triangle
  category: markings
  name: Give way ahead
  meaning: >-
    This warns of give way lines just ahead.
  imageAsset: marking-give-way-triangle.svg
- id: marking-box-junction
  category: markings
  name: Box junction
  meaning: >-
    Enter only when your exit has room for the whole bus. You may wait in the box to turn right if
    only oncoming traffic, or others turning right, hold you up.
  imageAsset: marking-box-junction.svg
- id: marking-keep-clear
  category: markings
  name: Keep clear
  meaning: >-
    Don't block this part of the road. In a queue, wait until your whole bus can clear it.
  imageAsset: marking-keep-clear.svg
- id: marking-school-keep-clear
  category: markings
  name: School entrance
  meaning: >-
    Don't stop here, even to pick up or set down children.
  imageAsset: marking-school-keep-clear.svg
- id: marking-double-yellow
  category: markings
  name: Double yellow lines
  meaning: >-
    No waiting at any time, unless signs show seasonal restrictions. You may stop while passengers
    get on or off.
  imageAsset: marking-double-yellow.svg
- id: marking-kerb-double
  category: markings
  name: Double kerb marks
  meaning: >-
    No loading or unloading at any time. You may stop while passengers get on or off.
  imageAsset: marking-kerb-double.svg
- id: marking-double-red
  category: markings
  name: Double red lines
  meaning: >-
    No stopping at any time, except where signs allow it, such as at a marked bus stop.
  imageAsset: marking-double-red.svg
