/** Concept names of the detector's 80 outputs, in order. */
export const COCO_OBJECTS = `person, bicycle, car, motorcycle, airplane, bus,
  train, truck, boat, traffic light, fire hydrant, stop sign, parking meter,
  bench, bird, cat, dog, horse, sheep, cow, elephant, bear, zebra, giraffe,
  backpack, umbrella, handbag, tie, suitcase, frisbee, skis, snowboard, ball,
  kite, baseball bat, baseball glove, skateboard, surfboard, tennis racket,
  bottle, wine glass, cup, fork, knife, spoon, bowl, banana, apple, sandwich,
  orange, broccoli, carrot, hot dog, pizza, donut, cake, chair, sofa,
  houseplant, bed, dining table, toilet, tv, laptop, computer mouse,
  remote control, keyboard, phone, microwave, oven, toaster, sink, fridge, book,
  clock, vase, scissors, teddy bear, hair dryer, toothbrush`.split(/,\s+/);
