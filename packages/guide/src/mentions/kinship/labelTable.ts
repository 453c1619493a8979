/** A path, its English label and its Chinese one. The first row that a person is known to fit names them. */
export const LABEL_TABLE = `
  mother, Mother, 母亲
  father, Father, 父亲
  parent, Parent, 家长
  wife, Wife, 妻子
  husband, Husband, 丈夫
  mate, Partner, 伴侣
  daughter, Daughter, 女儿
  son, Son, 儿子
  child, Child, 孩子
  older-sister, Older sister, 姐姐
  younger-sister, Younger sister, 妹妹
  older-brother, Older brother, 哥哥
  younger-brother, Younger brother, 弟弟
  sister, Sister, 姐妹
  brother, Brother, 兄弟
  sibling, Sibling, 兄弟姐妹
  father.mother, Paternal grandmother, 奶奶
  father.father, Paternal grandfather, 爷爷
  mother.mother, Maternal grandmother, 外婆
  mother.father, Maternal grandfather, 外公
  parent.mother, Grandmother, 祖母
  parent.father, Grandfather, 祖父
  parent.parent, Grandparent, 祖父母
  parent.parent.mother, Great-grandmother, 曾祖母
  parent.parent.father, Great-grandfather, 曾祖父
  daughter.daughter, Granddaughter, 外孙女
  daughter.son, Grandson, 外孙
  child.daughter, Granddaughter, 孙女
  child.son, Grandson, 孙子
  husband.mother, Mother-in-law, 婆婆
  husband.father, Father-in-law, 公公
  wife.mother, Mother-in-law, 岳母
  wife.father, Father-in-law, 岳父
  mate.mother, Mother-in-law, 伴侣的母亲
  mate.father, Father-in-law, 伴侣的父亲
  child.wife, Daughter-in-law, 儿媳
  child.husband, Son-in-law, 女婿
  older-brother.wife, Sister-in-law, 嫂子
  younger-brother.wife, Sister-in-law, 弟媳
  older-sister.husband, Brother-in-law, 姐夫
  younger-sister.husband, Brother-in-law, 妹夫
  husband.older-sister, Sister-in-law, 大姑子
  husband.younger-sister, Sister-in-law, 小姑子
  husband.older-brother, Brother-in-law, 大伯子
  husband.younger-brother, Brother-in-law, 小叔子
  wife.older-sister, Sister-in-law, 大姨子
  wife.younger-sister, Sister-in-law, 小姨子
  wife.older-brother, Brother-in-law, 大舅子
  wife.younger-brother, Brother-in-law, 小舅子
  mate.sister|sibling.wife|mate.sibling.wife, Sister-in-law, 姻亲姐妹
  mate.brother|sibling.husband|mate.sibling.husband, Brother-in-law, 姻亲兄弟
  father.older-brother, Uncle, 伯父
  father.younger-brother, Uncle, 叔叔
  mother.brother, Uncle, 舅舅
  father.sister, Aunt, 姑姑
  mother.sister, Aunt, 姨妈
  father.older-brother.wife, Aunt, 伯母
  father.younger-brother.wife, Aunt, 婶婶
  mother.brother.wife, Aunt, 舅妈
  father.sister.husband, Uncle, 姑父
  mother.sister.husband, Uncle, 姨父
  parent.sister|parent.sibling.wife, Aunt, 姑姨
  parent.brother|parent.sibling.husband, Uncle, 叔舅
  father.brother.older-son, Cousin, 堂哥
  father.brother.younger-son, Cousin, 堂弟
  father.brother.older-daughter, Cousin, 堂姐
  father.brother.younger-daughter, Cousin, 堂妹
  mother.sibling.older-son|father.sister.older-son, Cousin, 表哥
  mother.sibling.younger-son|father.sister.younger-son, Cousin, 表弟
  mother.sibling.older-daughter|father.sister.older-daughter, Cousin, 表姐
  mother.sibling.younger-daughter|father.sister.younger-daughter, Cousin, 表妹
  parent.sibling.child, Cousin, 堂表亲
  sister.son, Nephew, 外甥
  sister.daughter, Niece, 外甥女
  sibling.son|mate.sibling.son, Nephew, 侄子
  sibling.daughter|mate.sibling.daughter, Niece, 侄女
  step-mother, Stepmother, 继母
  step-father, Stepfather, 继父
  step-daughter, Stepdaughter, 继女
  step-son, Stepson, 继子
  step-child, Stepchild, 继子女
  step-sister, Stepsister, 继姐妹
  step-brother, Stepbrother, 继兄弟
  foster-mother, Foster mother, 养母
  foster-father, Foster father, 养父
  god-mother, Godmother, 干妈
  god-father, Godfather, 干爹
  god-daughter, Goddaughter, 干女儿
  god-son, Godson, 干儿子
  ex-wife, Ex-wife, 前妻
  ex-husband, Ex-husband, 前夫
  ex-mate, Ex-partner, 前任
  bestFriend, Best friend, 挚友
  friend, Friend, 朋友
  classmate, Classmate, 同学
  roommate, Roommate, 室友
  colleague, Colleague, 同事
  ex-colleague, Former colleague, 前同事
  boss, Boss, 上司
  ex-boss, Former boss, 前上司
  report, Direct report, 下属
  cofounder, Business partner, 合伙人
  teacher, Teacher, 老师
  mentor, Mentor, 导师
  student, Student, 学生
  neighbour, Neighbour, 邻居
  client, Client, 客户
  landlord, Landlord, 房东`;
