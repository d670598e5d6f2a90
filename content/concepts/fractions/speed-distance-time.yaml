body: |
  **Speed** tells how far you go in each second, minute or hour. At 3 meters per second, 4 seconds take you $3 \times 4 = 12$ meters. So **distance is speed times time**, and dividing the distance by either one gives the other.

  ### Watch the gap

  You run 5 meters per second, and a friend runs 3.

  - **Meeting:** you both shrink the gap, so it closes by $5 + 3 = 8$ meters each second.
  - **Chasing:** you take 5 meters off the gap while your friend puts 3 back, so it closes by only 2.

  Divide the gap by this **closing speed** to get the time. On a loop, the gap from one meeting to the next is one lap. When a moving walkway carries you forward, add its speed to yours.

  ### Why faster means less time

  Go twice as fast, and each second does the work of two. You cover double the distance in the same time, or the same distance in half the time. So with speeds in the ratio $2:3$, the distances in equal times are $2:3$. The times for equal distances are $3:2$.

  ### Units and graphs

  Match units first. At 4 miles per hour, your **pace** is $60 \div 4 = 15$ minutes per mile. On a graph of distance against time, a steady speed is a straight line. Steeper is faster, and flat is stopped.

  ### Average speed

  Divide the **total distance** by the **total time**, stops included. Go 6 miles at 6 miles per hour and return at 2, and you travel 12 miles in $1 + 3 = 4$ hours. That averages 3, not 4, because the slow half lasts longer.
figure:
  type: numberLine
  altText: Four jumps of 3 meters, each taking 1 second, reach 12 meters.
  min: 0
  max: 12
  labels: [0, {at: 3, text: 3 m}, {at: 6, text: 6 m}, {at: 9, text: 9 m}, {at: 12, text: 12 m}]
  jumps:
    - {from: 0, to: 3, text: 1 sec}
    - {from: 3, to: 6, text: 1 sec}
    - {from: 6, to: 9, text: 1 sec}
    - {from: 9, to: 12, text: 1 sec}
widget:
  type: motion
  length: 60
  movers: [{label: Rosa, speed: 3}, {label: Finn, start: 18, speed: 2}]
  maxTime: 10
  timeUnit: seconds
  showGraph: true
  adjustable: [time, firstSpeed]
  challenge:
    prompt: Finn starts 18 meters ahead. Set the time to 6 seconds, and find the speed at which Rosa catches him just then.
    success: Rosa must gain $18 \div 6 = 3$ meters each second. Finn goes 2, so she needs a speed of $2 + 3 = 5$.
    gap: 0
    time: 6
recognitionCues:
  - Two travelers meet, pass or chase each other at steady speeds.
  - The same route is covered at two different speeds.
  - A trip has stages or stops, and the question asks about its average speed.
commonMistakes:
  - Multiplying miles per hour by minutes. 20 minutes is $\frac{1}{3}$ of an hour.
  - Adding the speeds in a chase. Only their difference closes the gap.
  - Averaging two speeds that were not kept up for equal times.
  - Forgetting that a train or a boat has a length of its own.
examples:
  - gradeBand: 3-5
    stem: Two robots roll toward each other from the ends of a 50-meter hall. Bolt goes 2 meters per second. Zip goes 3 meters per second but starts 5 seconds later. How far has Bolt rolled when they meet?
    steps:
      - text: At first only Bolt moves. It rolls $2 \times 5 = 10$ meters, so the gap is $50 - 10 = 40$ meters when Zip starts.
        figure:
          type: barModel
          altText: Bolt's head start covers 10 meters of the 50-meter hall, leaving a gap of 40.
          bars:
            - parts: [{size: 10, text: 10}, {size: 40, text: gap of 40, fill: white}]
              braces: [{text: 50 meters, above: true}, {text: Bolt →, to: 1}]
      - text: Now both are rolling. How much does the gap shrink each second?
        checkpoint:
          options:
            - {text: 1 meter, feedback: That would be a chase. These robots roll toward each other.}
            - {text: 3 meters, feedback: That is only Zip. Bolt is still rolling too.}
            - {text: 5 meters, correct: true, feedback: 'Bolt takes 2 meters off one end, and Zip takes 3 off the other.'}
      - text: The gap closes in $40 \div 5 = 8$ seconds. In that time, Bolt rolls another $2 \times 8 = 16$ meters.
        figure:
          type: barModel
          altText: Bolt rolls 10 meters and then 16. Zip rolls the other 24.
          bars:
            - parts: [{size: 10, text: 10}, {size: 16, text: 16}, {size: 24, text: 24, fill: yellow}]
              braces: [{text: 50 meters, above: true}, {text: Bolt →, to: 2}, {text: ← Zip, from: 2}]
      - text: Bolt has rolled $10 + 16 = 26$ meters when they meet.
  - gradeBand: 3-5
    stem: Ivy pulls her sled up a hill at 2 feet per second. She slides straight back down the same path 5 times as fast. Going up and down takes 90 seconds in all. How long is the path?
    steps:
      - text: The path is the same both ways, so the speeds tell you how the times compare. Which is true?
        checkpoint:
          options:
            - {text: Going up takes 5 times as long, correct: true, feedback: One second of sliding covers as much as 5 seconds of climbing.}
            - {text: Going down takes 5 times as long, feedback: 'Going faster takes less time, not more.'}
            - {text: Each way takes 45 seconds, feedback: 'The distances are equal, but the speeds are not.'}
      - text: So the climb is 5 parts of the time, and the slide is 1 part. Each of the 6 parts is $90 \div 6 = 15$ seconds.
        figure:
          type: barModel
          altText: Going up takes five parts of 15 seconds, and going down takes one. The total is 90 seconds.
          bars:
            - {name: Up, parts: [{text: 15, count: 5}]}
            - {name: Down, parts: [{text: 15}]}
          total: 90
      - text: Ivy climbs for $5 \times 15 = 75$ seconds at 2 feet per second. The path is $2 \times 75 = 150$ feet long.
  - gradeBand: 6-8
    stem: Omar bikes 12 kilometers to a lighthouse at 18 kilometers per hour, rests for 20 minutes, and bikes back. His average speed for the whole outing, rest included, is 16 kilometers per hour. How fast does he bike back?
    steps:
      - text: An average speed links the total distance to the total time. He covers 24 kilometers, so the outing lasts $24 \div 16 = 1.5$ hours, or 90 minutes.
      - text: The ride out takes $\frac{12}{18} = \frac{2}{3}$ of an hour. How many minutes are left for the ride back?
        checkpoint:
          options:
            - {text: '30', correct: true, feedback: 'The ride out is 40 minutes, and $90 - 40 - 20 = 30$.'}
            - {text: '45', feedback: 'The ride back is half of the distance, but not half of the time.'}
            - {text: '50', feedback: The 20-minute rest is part of the 90 minutes too.}
      - text: He covers the 12 kilometers back in half an hour, so his speed is $12 \div \frac{1}{2} = 24$ kilometers per hour.
        figure:
          type: lineChart
          altText: The distance biked rises to 12 kilometers at 40 minutes, stays flat until 60, then rises more steeply to 24 at 90.
          points: [[0, 0], [40, 12], [60, 12], [90, 24]]
          x: {step: 10, label: Minutes}
          y: {step: 6, max: 24, label: Kilometers biked}
  - gradeBand: 6-8
    stem: Lin and Max dive into the same end of a 50-meter pool together and swim back and forth at steady speeds. They first meet after Lin has turned and swum 10 meters back. How far from the starting end do they next meet?
    steps:
      - text: Add their distances. At the first meeting, Lin has swum 60 meters and Max 40. Together that is 100 meters, or two lengths.
        figure:
          type: geometry
          altText: Lin swims one length and 10 meters back. Max swims 40 meters to the same spot.
          shapes:
            - {rect: [0, 0, 50, 28], fill: light}
            - {line: [[40, 0], [40, 28]], dashed: true, width: thin}
            - {line: [[0, 22], [49.4, 22], [49.4, 19], [40, 19]], arrow: true, color: purple}
            - {line: [[0, 7], [40, 7]], arrow: true, color: blue}
            - {text: Lin 60 m, at: [29, 25], color: purple}
            - {text: Max 40 m, at: [29, 10], color: blue}
      - text: They swim on to opposite walls and turn around. How far do they swim **together** from this meeting to the next?
        checkpoint:
          options:
            - {text: 50 meters, feedback: 'Just reaching their next walls takes $40 + 10 = 50$ meters. They still have to come back together.'}
            - {text: 100 meters, correct: true, feedback: 'They cover one length to reach opposite walls, and one more to meet.'}
      - text: Their speeds are steady, so Max swims 40 of every 100 meters. By the second meeting he has swum $2 \times 40 = 80$.
      - text: That is one length and 30 meters back. They meet $50 - 30 = 20$ meters from the starting end.
        figure:
          type: geometry
          altText: Lin swims two lengths and 20 meters. Max swims one length and 30 meters back. Both are 20 meters from the starting end.
          shapes:
            - {rect: [0, 0, 50, 28], fill: light}
            - {line: [[20, 0], [20, 28]], dashed: true, width: thin}
            - {line: [[0, 22], [49.4, 22], [49.4, 19], [0.6, 19], [0.6, 16], [20, 16]], arrow: true, color: purple}
            - {line: [[0, 7], [49.4, 7], [49.4, 4], [20, 4]], arrow: true, color: blue}
            - {text: Lin 120 m, at: [29, 25], color: purple}
            - {text: Max 80 m, at: [29, 10], color: blue}
            - {dimension: [[0, 0], [20, 0]], label: 20 m, side: s, color: orange}
  - gradeBand: 6-8
    stem: Nia paddles along a still canal at 1 meter per second. A barge coming from behind takes 30 seconds to pass her, from its front to its back. Had she been paddling toward it, passing would have taken 18 seconds. How long is the barge?
    steps:
      - text: Watch the back of the barge. When the front reaches Nia, the back is one barge length away. That is the gap to close, whichever way she paddles.
        figure:
          type: geometry
          altText: The front of the barge is level with Nia. The gap between its back and Nia is the length of the barge.
          shapes:
            - {polygon: [[0, 0], [8, 0], [9, 0.7], [8, 1.4], [0, 1.4]], fill: shade, label: barge →}
            - {object: canoe, at: [9, -1.1]}
            - {text: Nia, at: [7.5, -1.3]}
            - {dimension: [[0, 1.4], [9, 1.4]], label: gap, side: n}
      - text: The same gap closes in times with the ratio $30:18 = 5:3$. So the closing speeds are in the ratio $3:5$.
      - text: By how many meters per second do the two closing speeds differ?
        checkpoint:
          options:
            - {text: '1', feedback: That compares paddling with sitting still. Turning around changes twice as much.}
            - {text: '2', correct: true, feedback: 'One is the barge''s speed minus 1, and the other is its speed plus 1.'}
            - {text: '12', feedback: 'That is the difference of the times, in seconds.'}
      - text: Speeds in the ratio $3:5$ that differ by 2 are just 3 and 5 meters per second. The barge is $3 \times 30 = 90$ meters long.
