# What the bank as a whole must contain. Deprecated problems are not counted.
minKeyLetterPercent: 12
maxKeyLetterPercent: 28
minProblemsPerConcept: 10
# Where a track uses a concept, counted over that track and those within one grade of it.
minConceptProblemsWithinOneGrade: 5
minSolutionFigureCount: 200
minWidgetLessonCount: 70

# minFigurePercent counts problems with a figure or picture choices.
# difficulties, by default all five, are the ones allowed; each is an equal share of problemCount.
tracks:
  amc8-1-5: { problemCount: 120, minFigurePercent: 25, difficulties: [1] }
  amc8-6-10: { problemCount: 120, minFigurePercent: 25, difficulties: [2] }
  amc8-11-15: { problemCount: 120, minFigurePercent: 25, difficulties: [3] }
  amc8-16-25: { problemCount: 240, minFigurePercent: 35, difficulties: [4, 5] }
  math-league-4-5: { problemCount: 180, minFigurePercent: 10 }
  math-league-6-8: { problemCount: 180, minFigurePercent: 10 }
  moems-e: { problemCount: 140, minFigurePercent: 25 }
  moems-m: { problemCount: 140, minFigurePercent: 25 }
  kangaroo-1: { problemCount: 120, minFigurePercent: 75, minPictureChoicePercent: 25, optionalSkills: [probability] }
  kangaroo-2: { problemCount: 120, minFigurePercent: 75, minPictureChoicePercent: 25 }
  kangaroo-3: { problemCount: 120, minFigurePercent: 60, minPictureChoicePercent: 15 }
  kangaroo-4: { problemCount: 120, minFigurePercent: 60, minPictureChoicePercent: 15 }
  kangaroo-5: { problemCount: 120, minFigurePercent: 50, minPictureChoicePercent: 8 }
  kangaroo-6: { problemCount: 120, minFigurePercent: 50, minPictureChoicePercent: 8 }
  kangaroo-7: { problemCount: 120, minFigurePercent: 40 }
  kangaroo-8: { problemCount: 120, minFigurePercent: 40 }
