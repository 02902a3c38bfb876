- id: check-eligibility
  title: Check you can apply
  shortTitle: Can you apply?
  summary: Age and a full car licence
  body: You need a full car licence and must normally be at least 18. Extra limits can apply to younger drivers. Many bus firms train new drivers, so ask before you pay for anything.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver
  linkLabel: Read the rules on GOV.UK
- id: medical
  title: Have your medical
  shortTitle: Have your medical
  summary: Form D4
  body: A doctor fills in form D4, and an optician can do the eyesight section. They may charge. The report is valid for 4 months, so send it off promptly.
  externalUrl: https://www.gov.uk/health-conditions-and-driving
  linkLabel: Health rules on GOV.UK
  guideId: provisional-licence
- id: provisional-licence
  title: Get your provisional licence
  shortTitle: Get a provisional
  summary: Form D2
  body: Send form D2, your D4 and your photocard licence to DVLA. Wait for provisional bus entitlement before you book a test or drive a bus.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver
  linkLabel: How to apply on GOV.UK
  guideId: provisional-licence
- id: book-theory-tests
  title: Book theory tests
  shortTitle: Book theory tests
  summary: Parts 1a, 1b and 2
  body: Multiple choice and hazard perception are booked separately. Take them in either order. You book the case studies on the same site.
  externalUrl: https://www.gov.uk/book-theory-test
  linkLabel: Book on GOV.UK
  guideId: booking-theory-tests
- id: pass-multiple-choice
  title: Pass multiple choice
  shortTitle: Multiple choice
  summary: Driver CPC part 1a
  body: You have 1 hour 55 minutes for 100 questions, and need 85 right. Take your photocard licence with you.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-1-theory-test
  linkLabel: Part 1 on GOV.UK
  guideId: test-day
- id: pass-hazard-perception
  title: Pass hazard perception
  shortTitle: Hazard perception
  summary: Driver CPC part 1b
  body: You watch 19 clips and need 67 out of 100. Your theory certificate runs for 2 years from the first half of part 1 that you passed.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-1-theory-test
  linkLabel: Part 1 on GOV.UK
  guideId: test-day
- id: pass-case-studies
  title: Pass the case studies
  shortTitle: Case studies
  summary: Driver CPC part 2
  body: You work through 7 short stories about a driver's day and need 40 out of 50. You must pass this before you book part 4.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-2-case-studies-test
  linkLabel: Part 2 on GOV.UK
  guideId: what-each-part-involves
- id: pass-off-road-exercises
  title: Pass off-road exercises
  shortTitle: Off-road test
  summary: Driver CPC part 3a
  body: After practical training, you reverse the bus along an S-shaped path into a bay. You must pass this before the on-road test.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-3a-off-road-test
  linkLabel: Part 3a on GOV.UK
  guideId: what-each-part-involves
- id: pass-on-road-driving
  title: Pass on-road driving
  shortTitle: On-road test
  summary: Driver CPC part 3b
  body: You drive in traffic with an examiner. Pass before your theory certificate runs out, or you'll have to take part 1 again.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-3b-on-road-test
  linkLabel: Part 3b on GOV.UK
  guideId: what-each-part-involves
- id: pass-demonstration
  title: Pass the demonstration
  shortTitle: Demonstration
  summary: Driver CPC part 4
  body: At a parked bus, you show how you'd keep it safe and secure. Pass within 2 years of part 2. With every part passed, you get your Driver CPC card.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/driver-cpc-part-4-practical-demonstration-test
  linkLabel: Part 4 on GOV.UK
  guideId: what-each-part-involves
- id: tachograph-card
  title: Get a tachograph card
  shortTitle: Tachograph card
  summary: For coach work and longer routes
  body: You need your own card for private hire, tours and regular routes over 50 km in a vehicle with a digital tachograph. If you'll only drive local buses, ask your employer first.
  externalUrl: https://www.gov.uk/apply-driver-digital-tachograph-card
  linkLabel: Apply on GOV.UK
  guideId: tachograph-card
- id: first-job
  title: Start your first job
  shortTitle: Your first job
  summary: Carry your Driver CPC card
  body: Carry your Driver CPC card whenever you drive for work. Note when it and your licence run out. You need 35 hours of training every 5 years to stay qualified.
  externalUrl: https://www.gov.uk/become-lorry-bus-driver/after-youve-qualified
  linkLabel: After you qualify, on GOV.UK
  guideId: staying-qualified
