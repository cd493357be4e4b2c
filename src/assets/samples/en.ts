export const title = 'Inside the Cell';

export const text = `Inside the Cell

Every living thing is made of cells. The English scientist Robert Hooke named the cell in 1665, after looking at a slice of cork under a microscope. The Dutch merchant Antonie van Leeuwenhoek was the first person to describe living bacteria, in 1676. The botanist Matthias Schleiden concluded in 1838 that all plants are built from cells. A year later, Theodor Schwann showed that the same is true of animals. In 1855, the physician Rudolf Virchow popularised the idea that every cell comes from another cell.

Organelles

Plant and animal cells contain small compartments, called organelles, that each do one job. The organelle that holds the chromosomes and directs the work of a cell is called the nucleus. The tiny structure that links amino acids together into proteins is called the ribosome. The organelle that digests worn-out parts of an animal cell is called the lysosome. The green organelle that captures the energy of sunlight in a leaf is called the chloroplast. The large sac that stores water and keeps a plant cell firm is called the vacuole. Most of the usable energy of an animal cell is released inside the mitochondrion.

Crossing the membrane

A thin membrane surrounds every cell and controls what enters and leaves. The spreading of any substance from a high to a low concentration is called diffusion. The movement of water across a membrane towards a stronger solution is called osmosis. The process in which a cell takes in material by folding its membrane inwards is called endocytosis. The process in which a vesicle fuses with the membrane and empties to the outside is called exocytosis.

Energy

Cells need a steady supply of energy to grow and to repair themselves. Plants use light to make sugar from water and carbon dioxide in a process called photosynthesis. The process that uses oxygen to release the energy stored in food is called respiration. Yeast turns sugar into alcohol without any oxygen in a process called fermentation.

The molecules of life

Cells are built from a few families of large molecules. The simple sugar that cells use as their main fuel is called glucose. The tough fibre that gives strength to the wall of a plant cell is called cellulose. Plants store spare sugar in their roots and seeds in the form of starch. Animals store spare sugar in the liver and muscles in the form of glycogen. The green pigment that absorbs red and blue light in leaves is called chlorophyll.

Cell division

New cells arise only when an existing cell divides. The division that produces two genetically identical cells is called mitosis. The division that halves the number of chromosomes to make eggs and sperm is called meiosis. The instructions that pass to each new cell are written in DNA, whose double helix was described in 1953.
`;
