import type { KnownPerson, Relationship } from '@astrology/contract/person';

/** One person a line: id, name, relationship, gender, birth date, then any aliases. */
export const family = (table: string): KnownPerson[] =>
  table
    .trim()
    .split('\n')
    .map((line) => {
      const [id = '', name = '', relationship, gender, birthDate = '', ...aliases] = line.trim().split(', ');
      return {
        id,
        name,
        relationship: relationship as Relationship,
        gender: gender === 'f' ? 'female' : 'male',
        birthDate,
        aliases,
      };
    });

export const FAMILIES = {
  okafor: family(`
    self, Ada Okafor, self, f, 1983-05-02
    chidi, Chidi Okafor, spouse, m, 1981-02-11
    joy, Joy Mensah, mother, f, 1956-08-19
    kwame, Kwame Mensah, father, m, 1953-01-30
    april, April Okafor, child, f, 2009-04-03
    nathan, Nathan Okafor, child, m, 2013-07-21, Nate
    chase, Chase Okafor, child, m, 2018-09-09
    esther, Esther Mensah, sibling, f, 1979-12-01
    victor, Victor Mensah, sibling, m, 1987-03-15
    faith, Faith Bell, friend, f, 1983-10-10, bestie
    rob, Rob Lindqvist, friend, m, 1980-06-06
    helen, Helen Cho, colleague, f, 1972-02-02, manager
    ngozi, Ngozi Okafor, other, f, 1955-11-11, mother in law
    yaw, Yaw Boateng, other, m, 1932-03-03, mum's dad
    pat, Patricia Owusu, other, f, 1960-05-05, Auntie Pat`),
  novak: family(`
    self, Luka Novak, self, m, 1995-09-14
    summer, Summer O'Neill, partner, f, 1996-01-20
    petar, Petar Novak, father, m, 1962-04-04
    ana, Ana Novak, sibling, f, 1991-06-30
    mila, Mila Novak, sibling, f, 1999-02-17
    jose, José Ruiz, friend, m, 1995-03-03, Pepe
    alexk, Alex Kim, colleague, m, 1990-08-08
    alexw, Alex Wright, colleague, f, 1993-12-12
    dawn, Dawn Novak, other, f, 1968-07-07, stepmum
    tess, Tess Moore, other, f, 1995-05-25, ex-girlfriend
    ivo, Ivo Babic, other, m, 2019-10-01, nephew`),
  xu: family(`
    self, 许文博, self, m, 1981-03-09
    lan, 欧阳若兰, spouse, f, 1983-07-12, 兰兰
    ma, 郑桂香, mother, f, 1955-02-14
    ba, 许建国, father, m, 1952-10-01
    chenxi, 许晨曦, child, f, 2009-01-18
    tiantian, 许思甜, child, f, 2014-05-05, 甜甜
    lele, 许嘉乐, child, m, 2020-11-20, 乐乐
    jie, 许文娟, sibling, f, 1978-08-08
    di, 许文涛, sibling, m, 1986-04-23
    pingan, 平安, friend, m, 1981-12-12
    sun, 孙立, colleague, m, 1975-06-16, 老板, 孙总
    yuefu, 欧阳明, other, m, 1956-09-09, 岳父
    jiu, 郑大海, other, m, 1958-03-27, 舅舅
    biaomei, 郑雪, other, f, 1988-01-02, 表妹`),
  reyes: family(`
    self, Gloria Reyes, self, f, 1959-10-03
    art, Art Reyes, spouse, m, 1956-01-17
    mom, Mom, mother, f, 1935-04-09
    michael, Michael Reyes, child, m, 1984-02-02
    kate, Katherine Doyle, child, f, 1987-08-08, Katie
    liz, Elizabeth Reyes, child, f, 1987-08-08
    sean, Sean Doyle, other, m, 1985-05-05, son-in-law
    amber, Amber Reyes, other, f, 1986-06-06, daughter-in-law
    lily, Lily Doyle, other, f, 2016-03-03, granddaughter
    max, Max Reyes, other, m, 2014-07-07, grandson
    owen, Owen Reyes, other, m, 2021-12-12, grandson
    sue, Sue Alvarez, sibling, f, 1962-11-11
    maryann, Mary Ann Fitch, friend, f, 1958-09-09`),
  he: family(`
    self, 何雅琴, self, f, 1987-04-04
    gong, 唐俊, spouse, m, 1985-08-08, 大宝贝
    ma, 妈妈, mother, f, 1962-01-15
    ba, 何长江, father, m, 1960-03-03
    gege, 唐一鸣, child, m, 2014-09-01, 鸣鸣
    meimei, 唐可心, child, f, 2019-06-06, 妹妹, 小米
    di, 何亮, sibling, m, 1992-02-02
    xiatian, 夏天, friend, f, 1987-07-07
    lina, 李娜, friend, f, 1986-10-10, 大学室友
    wang, 王芳, colleague, f, 1979-05-05, 王姐
    popo, 宋玉梅, other, f, 1959-12-12, 老公的妈妈
    dayi, 罗秀云, other, f, 1957-04-04, 大姨
    xiaoyi, 罗秀霞, other, f, 1968-08-18, 小姨
    gu, 唐敏, other, f, 1990-11-11, 小姑子
    yeye, 何有福, other, m, 1936-06-16, 爷爷`),
  patel: family(`
    self, Dev Patel, self, m, 1989-03-03
    anya, Anya Kowalski, spouse, f, 1990-10-10, Annie
    meera, Meera Patel, mother, f, 1963-06-06
    raj, Raj Patel, father, m, 1959-09-09
    ivy, Ivy Patel, child, f, 2017-02-02
    hunter, Hunter Patel, child, m, 2020-04-04
    penny, Penny Patel, child, f, 2024-08-08, Pip
    arjun, Arjun Patel, sibling, m, 1985-01-01
    kiran, Kiran Patel, sibling, m, 1987-05-05
    nisha, Nisha Patel, sibling, f, 1994-07-07
    drew, Drew Simmons, friend, m, 1989-11-11
    august, August Lind, colleague, m, 1980-12-12, my boss
    chloe, Chloé Martin, colleague, f, 1992-02-12
    ewa, Ewa Kowalski, other, f, 1962-03-13, wife's mother
    dada, Harilal Patel, other, m, 1934-04-14, paternal grandfather, Dadaji`),
  tian: family(`
    self, 田思远, self, f, 1998-05-20
    bf, 江南, partner, m, 1996-03-08, 猪猪
    ma, 白雪, mother, f, 1972-12-02
    ba, 田国强, father, m, 1970-10-10
    ge, 田思成, sibling, m, 1995-01-25
    mei1, 田思雨, sibling, f, 2001-06-01
    mei2, 田甜, sibling, f, 2005-09-15
    mi, 苏晓晓, friend, f, 1998-02-14, 闺蜜
    tong, Kevin 吴, colleague, m, 1990-04-04
    laoye, 白德山, other, m, 1945-08-01, 姥爷
    tangge, 田思齐, other, m, 1993-03-03, 堂哥`),
  byrne: family(`
    self, Niamh Byrne, self, f, 1991-02-02
    jo, Joanna Reid, spouse, f, 1989-05-15, Jo
    carol, Carol Byrne, mother, f, 1964-07-07
    ray, Ray Byrne, father, m, 1961-03-21
    jack, Jack Byrne, child, m, 2018-01-30
    river, River Byrne, child, m, 2022-10-05
    holly, Holly Byrne, sibling, f, 1988-12-20
    nick, Nick Byrne, sibling, m, 1996-04-04
    siobhan, Siobhán Kelly, friend, f, 1991-09-01
    grant, Grant Ellis, colleague, m, 1977-06-06, supervisor
    don, Don Reid, other, m, 1958-02-02, father-in-law
    peg, Peggy Walsh, other, f, 1939-01-01, Granny`),
  lin: family(`
    self, 林家宏, self, m, 1976-08-08
    wife, 張淑芬, spouse, f, 1978-03-03, 阿芬
    mum, 林王美珠, mother, f, 1950-05-05
    son, 林冠宇, child, m, 2005-11-11
    d1, 林欣然, child, f, 2008-02-22
    d2, 林小滿, child, f, 2013-05-21
    s1, 林雅惠, sibling, f, 1971-01-01
    s2, 林雅玲, sibling, f, 1973-09-09
    bro, 林家銘, sibling, m, 1980-06-06
    pal, 周全, friend, m, 1976-04-04, 胖子
    boss, 高明, colleague, m, 1968-10-10, 高經理, 主管
    mil, 張陳秀, other, f, 1953-07-07, 丈母娘
    fil, 張進財, other, m, 1950-12-12, father-in-law`),
  leung: family(`
    self, 梁詠詩, self, f, 1989-06-18
    wai, Eric 鄧偉強, spouse, m, 1987-02-02
    mum, 馮麗華, mother, f, 1961-04-14
    dad, 梁國榮, father, m, 1958-12-25
    hei, 鄧晴朗, child, m, 2019-03-30, 朗朗
    go1, 梁永康, sibling, m, 1982-05-05
    go2, 梁永健, sibling, m, 1985-07-07
    mui, 梁詠琳, sibling, f, 1994-09-19, Winnie
    anjing, 安靜, friend, f, 1989-01-11
    ken, Ken Ho, colleague, m, 1984-10-10
    popo, 黎少芬, other, f, 1960-08-01, 家婆
    waipo, 區月嫦, other, f, 1938-02-20, 外婆
    nainai, 譚金好, other, f, 1935-06-06, 祖母`),
  moss: family(`
    self, Dana Moss, self, f, 1984-09-12
    rob, Robert Moss, spouse, m, 1982-01-30, Rob
    june, June Carter, mother, f, 1957-06-02
    art, Arthur Carter, father, m, 1954-11-19
    hope, Hope Moss, child, f, 2010-04-08
    max, Max Moss, child, m, 2013-08-23
    lily, Lily Moss, child, f, 2019-12-01, Bean
    mark, Mark Carter, sibling, m, 1980-03-15
    tess, Tessa Carter, sibling, f, 1990-07-27
    noor, Noor Haddad, friend, f, 1985-05-05
    bill, Bill Okoye, colleague, m, 1970-02-11, my manager
    edna, Edna Moss, other, f, 1951-10-10, mother-in-law
    gran, Rose Carter, other, f, 1933-01-21, Gran`),
  fang: family(`
    self, 方志远, self, m, 1983-03-09
    wife, 叶青, spouse, f, 1985-10-21
    ma, 孙桂香, mother, f, 1958-08-16
    ba, 方国庆, father, m, 1956-10-01
    da, 方子涵, child, f, 2012-02-14, 涵涵
    er, 方向, child, m, 2017-06-30, 豆豆
    jie, 方丽, sibling, f, 1980-12-05
    di, 方志强, sibling, m, 1988-04-18
    pal, 马超, friend, m, 1983-07-07, 老马
    boss, 周敏, colleague, f, 1975-09-09, 周总
    yue, 叶长林, other, m, 1955-05-25, 岳父`),
};
