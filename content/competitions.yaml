competitions:
  - id: amc8
    name: AMC 8
    description: Grade 8 and below
    answerFormat: choice5
  - id: math-league
    name: Math League
    description: Grades 4–8 · 2 tracks
    answerFormat: choice5
  - id: moems
    name: MOEMS
    description: Grades 4–8 · 2 divisions
    answerFormat: numeric
  - id: math-kangaroo
    name: Math Kangaroo
    description: Grades 1–8 · 8 levels
    answerFormat: choice5

tracks:
  - id: amc8-1-5
    competitionId: amc8
    label: Problems 1–5
    description: Warm-up
    minGrade: 5
    maxGrade: 6
    mockQuestionCount: 25
    mockMinutes: 40
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [amc8-1-5, amc8-6-10, amc8-11-15, amc8-16-25]
    mockLabel: AMC 8

  - id: amc8-6-10
    competitionId: amc8
    label: Problems 6–10
    description: Steady
    minGrade: 6
    maxGrade: 7
    mockQuestionCount: 25
    mockMinutes: 40
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [amc8-1-5, amc8-6-10, amc8-11-15, amc8-16-25]
    mockLabel: AMC 8

  - id: amc8-11-15
    competitionId: amc8
    label: Problems 11–15
    description: Tricky
    minGrade: 7
    maxGrade: 8
    mockQuestionCount: 25
    mockMinutes: 40
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [amc8-1-5, amc8-6-10, amc8-11-15, amc8-16-25]
    mockLabel: AMC 8

  - id: amc8-16-25
    competitionId: amc8
    label: Problems 16–25
    description: Toughest
    minGrade: 8
    maxGrade: 8
    mockQuestionCount: 25
    mockMinutes: 40
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [amc8-1-5, amc8-6-10, amc8-11-15, amc8-16-25]
    mockLabel: AMC 8

  - id: math-league-4-5
    competitionId: math-league
    label: Grades 4–5 / Algebra 1
    description: With first algebra ideas
    minGrade: 4
    maxGrade: 5
    mockQuestionCount: 30
    mockMinutes: 30
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [math-league-4-5]
    mockLabel: Math League Grades 4–5
    mockFormatNote: The real contest has four answer choices. This test has five.

  - id: math-league-6-8
    competitionId: math-league
    label: Grades 6–8
    description: Middle school
    minGrade: 6
    maxGrade: 8
    mockQuestionCount: 35
    mockMinutes: 30
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [math-league-6-8]
    mockLabel: Math League Grades 6–8
    mockFormatNote: The real contest has four answer choices. This test has five.

  - id: moems-e
    competitionId: moems
    label: Division E
    description: Grades 4–6
    minGrade: 4
    maxGrade: 6
    mockQuestionCount: 5
    mockMinutes: 30
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [moems-e]
    mockLabel: MOEMS Division E

  - id: moems-m
    competitionId: moems
    label: Division M
    description: Grades 6–8
    minGrade: 6
    maxGrade: 8
    mockQuestionCount: 5
    mockMinutes: 30
    scoring: { kind: onePerCorrect }
    mockSourceTrackIds: [moems-m]
    mockLabel: MOEMS Division M

  - id: kangaroo-1
    competitionId: math-kangaroo
    label: Level 1
    description: Grade 1
    minGrade: 1
    maxGrade: 1
    mockQuestionCount: 24
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-1, kangaroo-2]
    mockLabel: Math Kangaroo Levels 1–2

  - id: kangaroo-2
    competitionId: math-kangaroo
    label: Level 2
    description: Grade 2
    minGrade: 2
    maxGrade: 2
    mockQuestionCount: 24
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-1, kangaroo-2]
    mockLabel: Math Kangaroo Levels 1–2

  - id: kangaroo-3
    competitionId: math-kangaroo
    label: Level 3
    description: Grade 3
    minGrade: 3
    maxGrade: 3
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-3, kangaroo-4]
    mockLabel: Math Kangaroo Levels 3–4
    mockFormatNote: The real contest has 24 questions at Levels 3–4. This test has 30.

  - id: kangaroo-4
    competitionId: math-kangaroo
    label: Level 4
    description: Grade 4
    minGrade: 4
    maxGrade: 4
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-3, kangaroo-4]
    mockLabel: Math Kangaroo Levels 3–4
    mockFormatNote: The real contest has 24 questions at Levels 3–4. This test has 30.

  - id: kangaroo-5
    competitionId: math-kangaroo
    label: Level 5
    description: Grade 5
    minGrade: 5
    maxGrade: 5
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-5, kangaroo-6]
    mockLabel: Math Kangaroo Levels 5–6

  - id: kangaroo-6
    competitionId: math-kangaroo
    label: Level 6
    description: Grade 6
    minGrade: 6
    maxGrade: 6
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-5, kangaroo-6]
    mockLabel: Math Kangaroo Levels 5–6

  - id: kangaroo-7
    competitionId: math-kangaroo
    label: Level 7
    description: Grade 7
    minGrade: 7
    maxGrade: 7
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-7, kangaroo-8]
    mockLabel: Math Kangaroo Levels 7–8

  - id: kangaroo-8
    competitionId: math-kangaroo
    label: Level 8
    description: Grade 8
    minGrade: 8
    maxGrade: 8
    mockQuestionCount: 30
    mockMinutes: 75
    scoring:
      kind: weighted
      weightsByIndex: [3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5]
    mockSourceTrackIds: [kangaroo-7, kangaroo-8]
    mockLabel: Math Kangaroo Levels 7–8
