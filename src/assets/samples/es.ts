export const title = 'El planeta Tierra';

export const text = `El planeta Tierra

La Tierra se formó hace unos 4500 millones de años y no ha dejado de cambiar. El geólogo escocés James Hutton defendió en 1785 que el relieve se transforma de manera lenta y continua. El británico Charles Lyell comenzó a publicar sus Principios de geología en 1830. El meteorólogo alemán Alfred Wegener propuso la teoría de la deriva continental en 1912. El sismólogo Charles Richter presentó en 1935 una escala para medir la magnitud de los terremotos. La sismóloga danesa Inge Lehmann descubrió en 1936 que el centro del planeta tiene una parte sólida.

Las capas del planeta

Los científicos estudian el planeta como un conjunto de capas relacionadas entre sí. La capa de gases que rodea el planeta se denomina atmósfera. El conjunto de las aguas de océanos, ríos y lagos se denomina hidrosfera. La capa rígida de roca que está dividida en placas se denomina litosfera. El conjunto de los seres vivos y de los lugares que habitan se denomina biosfera.

El ciclo del agua

El agua circula sin descanso entre los océanos, el aire y los continentes. El paso del agua líquida a vapor por el calor del sol se llama evaporación. El paso del vapor de agua a las gotas que forman las nubes se llama condensación. La caída del agua de las nubes en forma de lluvia, nieve o granizo se llama precipitación. La entrada del agua de lluvia en el suelo a través de sus poros se llama infiltración. La pérdida de vapor de agua por las hojas de las plantas se llama transpiración.

Las rocas

Las rocas se clasifican según la manera en que se originan. La roca de grano grueso que se forma cuando el material fundido se enfría despacio bajo tierra es el granito. La roca volcánica oscura que cubre la mayor parte del fondo oceánico es el basalto. La roca que se forma cuando la caliza sufre altas presiones y temperaturas es el mármol. La roca combustible que procede de restos de plantas enterrados durante millones de años es el carbón.

El relieve

El agua, el hielo y el viento modelan poco a poco la superficie terrestre. El desgaste del terreno con arrastre de sus materiales se denomina erosión. El depósito de los materiales transportados en el fondo de mares y lagos se denomina sedimentación. Una gran masa de hielo que desciende lentamente por una montaña se llama glaciar. El terreno triangular que forman los sedimentos de un río en su desembocadura se llama delta. Una colina de arena acumulada por el viento se llama duna. Una pared de roca casi vertical que se alza sobre la costa se llama acantilado. Un conjunto de islas próximas entre sí se llama archipiélago.
`;
